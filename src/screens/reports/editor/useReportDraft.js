import { useStore } from 'zustand';
import { selectComparedReports } from '../../../../functions/domain/conditionReports';
import { t } from '../../../../functions/domain/translation';
import { useTenancy, useTenantStores } from '../../../context/AppContext';
import { useConditionReports } from '../../../hooks/useConditionReports';
import { useConfirm } from '../../../hooks/useConfirm';
import { useDraftAttachments } from '../../../hooks/useDraft';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { showErrorToast } from '../../../services/toasts';
import {
  createContentFromReport,
  createDefaultContent,
  hasFindings,
  listEntryPhotos,
  toReportFields,
} from '../../../utils/reportContent';

/** Returns the home's report of `kind` in the outbox, or undefined. */
export function useQueuedReport(kind) {
  const tenancyId = useTenancy().id;
  return useOutboxItems(
    (item) => item.kind === 'report' && item.tenancyId === tenancyId && item.fields.kind === kind,
  )[0];
}

/** Returns the move-in report, sent or queued: null if the home has none, and undefined while that is unknown. */
function useMoveInReport() {
  const reports = useConditionReports().data;
  const queuedItem = useQueuedReport('move_in');
  const sentReport = reports && (selectComparedReports(reports).moveIn ?? null);
  return sentReport ?? (queuedItem ? toReportFields(queuedItem.fields, queuedItem.attachments) : sentReport);
}

/**
 * The draft of the home's report of `kind`. Until its first change, `content` is the starting content, which for a
 * move-out report is undefined while the move-in report is unknown. `moveInReport` is null for a move-in report.
 */
export function useReportDraft(kind) {
  const { drafts } = useTenantStores();
  const askConfirmation = useConfirm();
  const draftKey = `report:${useTenancy().id}:${kind}`;
  const storedContent = useStore(drafts, (state) => state.drafts[draftKey]?.fields);
  const attachments = useDraftAttachments(draftKey);
  const homeMoveInReport = useMoveInReport();
  const moveInReport = kind === 'move_out' ? homeMoveInReport : null;
  const startingContent =
    moveInReport === null ? createDefaultContent() : moveInReport && createContentFromReport(moveInReport);

  const getContent = () => drafts.getState().drafts[draftKey]?.fields ?? startingContent;

  /** `getChanges` receives the latest content, which can be newer than the rendered one. */
  const updateContent = (getChanges) =>
    drafts.saveFields(draftKey, { ...getContent(), ...getChanges(getContent()) }).catch(showErrorToast);

  /** Removes the photos of `entries` and applies `getChanges`, after confirmation if they have findings. */
  async function removeEntries({ name, entries, getChanges }) {
    // A photo that is still being imported can belong to one of `entries`.
    await drafts.waitForImport(draftKey);
    const latestAttachments = drafts.getDraft(draftKey).attachments;
    const prompt = {
      title: t('Remove {{name}}?', { name }),
      message: t('What you noted for it and its photos will be removed too.'),
      confirmLabel: t('Remove it'),
      cancelLabel: t('Keep it'),
    };
    if (hasFindings(entries, latestAttachments) && !(await askConfirmation(prompt))) return false;
    const photos = listEntryPhotos(latestAttachments, entries);
    await Promise.all(photos.map((photo) => drafts.removeAttachment(draftKey, photo))).catch(showErrorToast);
    await updateContent(getChanges);
    return true;
  }

  return {
    draftKey,
    hasDraft: Boolean(storedContent),
    content: storedContent ?? startingContent,
    attachments,
    moveInReport,
    getContent,
    updateContent,
    removeEntries,
  };
}
