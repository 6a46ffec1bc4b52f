import { useNavigation } from '@react-navigation/native';
import { Thumbnail } from '../../components/Thumbnail';
import { Badge, Card, Column, Row, Text, Touchable } from '../../components/ui';
import { describeCategory } from '../../utils/requestPresentation';
import { QueuedPhoto } from './QueuedPhoto';

export function DescriptionCard({ request }) {
  const navigation = useNavigation();
  const { id, photos, attachments = [] } = request;
  const facts = [
    describeCategory(request.category).label,
    request.entryAllowed ? 'OK to enter' : 'Only when I’m home',
    request.preferredTime,
  ];
  return (
    <Card>
      <Column gap="xs">
        <Row isSpread isWrapping>
          <Text variant="strong">{request.title}</Text>
          {request.isUrgent && <Badge label="Urgent" tone="danger" />}
        </Row>
        <Text selectable>{request.description}</Text>
      </Column>
      {photos.length + attachments.length > 0 && (
        <Row gap="sm" isWrapping style={{ alignItems: 'flex-start' }}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.fileUrl}
              label={`Open photo ${index + 1} of ${photos.length}`}
              onPress={() => navigation.navigate('PhotoViewer', { photos, index })}
            >
              <Thumbnail photo={photo} />
            </Touchable>
          ))}
          {attachments.map((attachment, index) => (
            <QueuedPhoto
              key={attachment.id}
              itemId={id}
              requestId={id}
              attachment={attachment}
              name={`photo ${index + 1}`}
            />
          ))}
        </Row>
      )}
      {!request.isQuestion && <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>}
    </Card>
  );
}
