import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { t } from '../../../functions/domain/translation';
import { Thumbnail } from '../../components/Thumbnail';
import { Row, Touchable } from '../../components/ui';
import { withLanguageUpdates } from '../../components/withLanguageUpdates';
import { useHomeClock } from '../../hooks/useClock';
import { describeCategory } from '../../utils/requestPresentation';
import { Bubble } from './Bubble';
import { QueuedPhoto } from './QueuedPhoto';

/** The request's own text and photos, as the first message of its thread. */
export const ReportBubble = withLanguageUpdates(function ReportBubble({ request }) {
  const navigation = useNavigation();
  const time = useHomeClock().formatTime(request.createdAt);
  const { id, photos, attachments = [] } = request;
  const photoButtons = photos.length > 0 && (
    <Row gap="sm" isWrapping style={styles.photos}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.fileUrl}
          label={t('Open photo {{number}} of {{total}}', { number: index + 1, total: photos.length })}
          onPress={() => navigation.navigate('PhotoViewer', { photos, index })}
        >
          <Thumbnail photo={photo} />
        </Touchable>
      ))}
    </Row>
  );
  return (
    <Bubble
      isOwn
      body={request.description || request.title}
      photo={photoButtons}
      caption={request.isQuestion ? time : `${describeCategory(request.category).label} · ${time}`}
    >
      {attachments.length > 0 && (
        <Row gap="sm" isWrapping style={[styles.photos, styles.queuedPhotos]}>
          {attachments.map((attachment, index) => (
            <QueuedPhoto
              key={attachment.id}
              itemId={id}
              requestId={id}
              attachment={attachment}
              number={index + 1}
            />
          ))}
        </Row>
      )}
    </Bubble>
  );
});

const styles = StyleSheet.create({
  photos: { alignItems: 'flex-start' },
  queuedPhotos: { justifyContent: 'flex-end' },
});
