import { useState } from 'react';
import { REPORT_LIMITS } from '../../../../functions/domain/conditionReports';
import { t } from '../../../../functions/domain/translation';
import { AttachmentSheet } from '../../../components/AttachmentSheet';
import { Button, Row } from '../../../components/ui';
import { showToast } from '../../../services/toasts';
import { ERROR_MESSAGES } from '../../../utils/errorMessages';
import { listEntryPhotos } from '../../../utils/reportContent';
import { DraftPhoto } from '../../requests/DraftPhoto';

/** The photos of an item or a meter, and the button that adds more. `children` are further buttons. */
export function EntryPhotos({ draft, entry, children }) {
  const { draftKey, attachments, updateContent } = draft;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const photos = listEntryPhotos(attachments, [entry]);

  function openSheet() {
    if (attachments.length >= REPORT_LIMITS.photoCount) {
      showToast(ERROR_MESSAGES['too-many-photos'](), { isError: true });
      return;
    }
    // Stores the starting content, so that the entry exists if the app is killed behind the picker.
    updateContent((content) => content);
    setIsSheetOpen(true);
  }

  return (
    <>
      {photos.length > 0 && (
        <Row gap="sm" isWrapping>
          {photos.map((photo, index) => (
            <DraftPhoto
              key={photo.id}
              draftKey={draftKey}
              attachment={photo}
              removeLabel={t('Remove photo {{number}} of {{name}}', { number: index + 1, name: entry.name })}
            />
          ))}
        </Row>
      )}
      <Row gap="xl" isWrapping>
        <Button
          label={t('Add photos')}
          aria-label={t('Add photos of {{name}}', { name: entry.name })}
          icon="camera-outline"
          variant="plain"
          onPress={openSheet}
        />
        {children}
      </Row>
      <AttachmentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('Photos of {{name}}', { name: entry.name })}
        draftKey={draftKey}
        maxCount={REPORT_LIMITS.photoCount}
        attachmentFields={{ entryPath: entry.path }}
      />
    </>
  );
}
