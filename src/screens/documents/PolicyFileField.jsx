import { useState } from 'react';
import { t } from '../../../functions/domain/translation';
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
    <Field label={t('Policy file')} error={error}>
      <RowGroup>
        <ListRow
          {...preview}
          title={attachment ? (attachment.displayName ?? t('Photo of your policy')) : t('Add a PDF or photo')}
          subtitle={attachment ? t('Tap to choose another') : t('PDF, JPEG or PNG, up to 15 MB')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <AttachmentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('Add your policy')}
        draftKey={draftKey}
        maxCount={1}
        allowsFiles
      />
    </Field>
  );
}
