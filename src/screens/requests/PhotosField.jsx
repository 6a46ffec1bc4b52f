import { useState } from 'react';
import { LIMITS } from '../../../functions/domain/schemas';
import { t } from '../../../functions/domain/translation';
import { AttachmentSheet } from '../../components/AttachmentSheet';
import { Field, IconButton, Row } from '../../components/ui';
import { useStyles } from '../../context/AppearanceContext';
import { useDraftAttachments, useIsImportingPhotos } from '../../hooks/useDraft';
import { RADII, SIZES } from '../../theme/tokens';
import { DraftPhoto } from './DraftPhoto';
import { ImportIndicator } from './ImportIndicator';

export function PhotosField({ draftKey }) {
  const styles = useStyles(buildStyles);
  const attachments = useDraftAttachments(draftKey);
  const isImporting = useIsImportingPhotos(draftKey);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Field
      label={t('Photos · {{photoCount}} of {{maxCount}}', {
        photoCount: attachments.length,
        maxCount: LIMITS.photoCount,
      })}
    >
      <Row gap="sm" isWrapping>
        {attachments.map((attachment, index) => (
          <DraftPhoto
            key={attachment.id}
            draftKey={draftKey}
            attachment={attachment}
            removeLabel={t('Remove photo {{number}}', { number: index + 1 })}
          />
        ))}
        {attachments.length < LIMITS.photoCount && (
          <IconButton
            icon="camera-outline"
            label={t('Add photos')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.addButton}
          />
        )}
      </Row>
      {isImporting && <ImportIndicator />}
      <AttachmentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('Add photos')}
        draftKey={draftKey}
        maxCount={LIMITS.photoCount}
      />
    </Field>
  );
}

const buildStyles = (colors) => ({
  addButton: {
    width: SIZES.thumbnail,
    height: SIZES.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.tile,
    borderColor: colors.inputBorder,
  },
});
