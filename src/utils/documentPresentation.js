import { formatDocumentTitle } from '../../functions/domain/documentTitles';
import { formatMoney } from '../../functions/domain/money';
import { t } from '../../functions/domain/translation';
import { formatShortDate } from './dates';

const getFileTypeLabels = () => ({
  'application/pdf': 'PDF',
  'image/jpeg': t('Photo'),
  'image/png': t('Image'),
});
const getReversalBadges = () => ({
  returned: { label: t('Returned'), tone: 'danger' },
  refunded: { label: t('Refunded'), tone: 'warning' },
});

const getFileTypeLabel = (mimeType) => getFileTypeLabels()[mimeType] ?? t('File');

export const isNewDocument = (document) => document.kind === 'shared' && !document.openedAt;

function describeSharedDocument(document, subtitle) {
  const badge = isNewDocument(document)
    ? { label: t('New', { context: 'document' }), tone: 'gold' }
    : undefined;
  return { icon: 'document-text-outline', tone: 'info', subtitle, badge };
}

export function describeLeaseDocument(document, isSaved) {
  const fileType = getFileTypeLabel(document.mimeType);
  return describeSharedDocument(
    document,
    isSaved
      ? t('{{fileType}} · saved on this phone', { fileType })
      : t('{{fileType}} · not saved on this phone yet', { fileType }),
  );
}

export function describeDocument(document, { currency, clock, today }) {
  const date = formatShortDate(clock.getDate(document.createdAt), today);
  const fileType = getFileTypeLabel(document.mimeType);
  if (document.kind === 'receipt') {
    const subtitle = [t('Receipt'), date, formatMoney(document.totalCents, currency)].join(' · ');
    return {
      icon: 'receipt-outline',
      tone: 'success',
      subtitle,
      badge: getReversalBadges()[document.reversal],
    };
  }
  if (document.kind === 'insurance') {
    const badge = document.isArchived ? { label: t('Replaced'), tone: 'neutral' } : undefined;
    return {
      icon: 'shield-checkmark-outline',
      tone: 'accent',
      subtitle: `${t('Added {{date}}', { date })} · ${fileType}`,
      badge,
    };
  }
  return describeSharedDocument(document, `${t('Shared {{date}}', { date })} · ${fileType}`);
}

const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

/** Returns the space-separated search words for a document's kind. A typed word matches the start of one. */
function getKindKeywords({ id, kind }, leaseDocumentId) {
  if (id === leaseDocumentId) return t('shared lease', { context: 'search' });
  return {
    receipt: t('receipts', { context: 'search' }),
    insurance: t('insurance policy', { context: 'search' }),
    shared: t('shared', { context: 'search' }),
  }[kind];
}

/** Matches every typed word against the title and the kind, in any order, whatever its case or accents. */
export function searchDocuments(documents, searchText, leaseDocumentId = null) {
  const words = foldText(searchText).split(/\s+/);
  return documents.filter((document) => {
    const titleText = foldText(formatDocumentTitle(document));
    const keywords = foldText(getKindKeywords(document, leaseDocumentId) ?? '').split(' ');
    return words.every(
      (word) => titleText.includes(word) || keywords.some((keyword) => keyword.startsWith(word)),
    );
  });
}
