import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { t } from '../../functions/domain/translation';
import { useServices, useTenantStores } from '../context/AppContext';
import { useAction } from '../hooks/useAction';
import { useDraftAttachments, useIsImportingPhotos } from '../hooks/useDraft';
import { showToast } from '../services/toasts';
import { ErrorBanner, ListRow, RowGroup, Sheet, Skeleton } from './ui';

const PERMISSION_ERROR_CODES = ['camera-denied', 'library-denied'];

/** Adds photos, or with `allowsFiles` a policy file, to the draft `draftKey`. Each gets `attachmentFields`. */
export function AttachmentSheet({
  isOpen,
  onClose,
  title,
  draftKey,
  maxCount,
  attachmentFields,
  allowsFiles = false,
}) {
  const { pickers, links } = useServices();
  const { drafts, userFiles } = useTenantStores();
  const { name, params } = useRoute();
  const freeCount = Math.max(1, maxCount - useDraftAttachments(draftKey).length);
  const isImporting = useIsImportingPhotos(draftKey);
  const target = { key: draftKey, maxCount, attachmentFields, route: { name, params } };

  // The sheet stays open behind the picker, to show the progress and any error.
  const attachAction = useAction(
    async (addToDraft) => {
      await addToDraft();
      onClose();
    },
    { isErrorInline: true },
  );

  // An import continues after the sheet is dismissed, where its error would be out of view.
  const { errorMessage, clearError } = attachAction;
  useEffect(() => {
    if (isOpen || !errorMessage) return;
    showToast(errorMessage, { isError: true });
    clearError();
  }, [isOpen, errorMessage, clearError]);

  const takePhoto = () => drafts.pickPhotos(target, pickers.takePhoto);
  const choosePhotos = () =>
    drafts.pickPhotos(target, async () => {
      // Some Android pickers ignore the selection limit.
      const uris = await pickers.choosePhotos(freeCount);
      if (uris.length > freeCount && maxCount > 1) {
        showToast(t('The limit is {{maxCount}} photos, so the rest weren’t added.', { maxCount }), {
          isError: true,
        });
      }
      return uris.slice(0, freeCount);
    });
  async function chooseFile() {
    const file = await pickers.chooseFile();
    if (file) await drafts.addAttachment(target, await userFiles.importPolicyFile(file));
  }

  function handleClose() {
    clearError();
    onClose();
  }

  const settingsAction = PERMISSION_ERROR_CODES.includes(attachAction.error?.code) && {
    actionLabel: t('Open Settings'),
    onPress: links.openSettings,
  };
  return (
    <Sheet isOpen={isOpen} title={title} onClose={handleClose}>
      <ErrorBanner message={errorMessage} {...settingsAction} />
      {attachAction.isPending || isImporting ? (
        <Skeleton shapes={['row', 'row']} />
      ) : (
        <RowGroup>
          {allowsFiles && (
            <ListRow
              icon="document-outline"
              title={t('Upload a PDF')}
              subtitle={t('Or a JPEG or PNG, up to 15 MB')}
              onPress={() => attachAction.run(chooseFile)}
            />
          )}
          <ListRow
            icon="camera-outline"
            title={t('Take a photo')}
            onPress={() => attachAction.run(takePhoto)}
          />
          <ListRow
            icon="images-outline"
            title={t('Choose from library')}
            onPress={() => attachAction.run(choosePhotos)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
