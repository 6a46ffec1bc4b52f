import { useState } from 'react';
import { AttachmentSheet } from '../../components/AttachmentSheet';
import { Thumbnail } from '../../components/Thumbnail';
import { Field, ListRow, RowGroup } from '../../components/ui';
import { SIZES } from '../../theme/tokens';

export function PolicyFileField({ draftKey, attachment, error }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isImage = attachment?.mimeType.startsWith('image/');
  const preview = isImage
    ? { leading: <Thumbnail photo={attachment} width={SIZES.iconTile} /> }
    : { icon: attachment ? 'document-text-outline' : 'cloud-upload-outline' };
  return (
    <Field label="Policy file" error={error}>
      <RowGroup>
        <ListRow
          {...preview}
          title={attachment ? (attachment.displayName ?? 'Photo of your policy') : 'Add a PDF or photo'}
          subtitle={attachment ? 'Tap to choose another' : 'PDF, JPEG or PNG, up to 15 MB'}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <AttachmentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Add your policy"
        draftKey={draftKey}
        maxCount={1}
        allowsFiles
      />
    </Field>
  );
}
