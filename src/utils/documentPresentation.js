import { formatMoney } from '../../functions/domain/money';
import { t } from '../../functions/domain/translation';
import { formatShortDate } from './dates';

const FILE_TYPE_LABELS = { 'application/pdf': 'PDF', 'image/jpeg': 'Photo', 'image/png': 'Image' };
const REVERSAL_BADGES = {
  returned: { label: 'Returned', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'warning' },
};

const getFileTypeLabel = (mimeType) => FILE_TYPE_LABELS[mimeType] ?? t('File');

export const isNewDocument = (document) => document.kind === 'shared' && !document.openedAt;

function describeSharedDocument(document, subtitle) {
  const badge = isNewDocument(document) ? { label: t('New'), tone: 'gold' } : undefined;
  return { icon: 'document-text-outline', tone: 'info', subtitle, badge };
}

export function describeLeaseDocument(document, isSaved) {
  const fileType = getFileTypeLabel(document.mimeType);
  return describeSharedDocument(
    document,
    isSaved ? `${fileType} · saved on this phone` : `${fileType} · not saved on this phone yet`,
  );
}

export function describeDocument(document, { currency, clock, today }) {
  const date = formatShortDate(clock.getDate(document.createdAt), today);
  const fileType = getFileTypeLabel(document.mimeType);
  if (document.kind === 'receipt') {
    const subtitle = `Receipt · ${date} · ${formatMoney(document.totalCents, currency)}`;
    return { icon: 'receipt-outline', tone: 'success', subtitle, badge: REVERSAL_BADGES[document.reversal] };
  }
  if (document.kind === 'insurance') {
    const badge = document.isArchived ? { label: t('Replaced'), tone: 'neutral' } : undefined;
    return {
      icon: 'shield-checkmark-outline',
      tone: 'accent',
      subtitle: `Added ${date} · ${fileType}`,
      badge,
    };
  }
  return describeSharedDocument(document, `Shared ${date} · ${fileType}`);
}

const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

function getKindKeywords({ id, kind }, leaseDocumentId) {
  if (id === leaseDocumentId) return t('shared lease');
  return { receipt: 'receipts', insurance: t('insurance policy'), shared: 'shared' }[kind];
}

/** Matches every typed word against the title and the kind, in any order, whatever its case or accents. */
export function searchDocuments(documents, searchText, leaseDocumentId = null) {
  const words = foldText(searchText).split(/\s+/);
  return documents.filter((document) => {
    const titleText = foldText(document.title);
    const keywords = getKindKeywords(document, leaseDocumentId)?.split(' ') ?? [];
    return words.every(
      (word) => titleText.includes(word) || keywords.some((keyword) => keyword.startsWith(word)),
    );
  });
}
