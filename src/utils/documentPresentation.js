import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatMoney } from '../../functions/domain/money';
import { groupRows } from './groupedRows';

const FILE_TYPE_LABELS = { 'application/pdf': 'PDF', 'image/jpeg': 'Photo', 'image/png': 'Image' };
const REVERSAL_BADGES = {
  returned: { label: 'Returned', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'warning' },
};

const getFileTypeLabel = (mimeType) => FILE_TYPE_LABELS[mimeType] ?? 'File';

export const isNewDocument = (document) => document.kind === 'shared' && !document.openedAt;

const formatCreationDate = (document, pattern, clock) =>
  format(parseISO(clock.getDate(document.createdAt)), pattern);

export function describeDocument(document, currency, clock) {
  const date = formatCreationDate(document, 'MMM d', clock);
  const fileType = getFileTypeLabel(document.mimeType);
  if (document.kind === 'receipt') {
    const subtitle = `Receipt · ${date} · ${formatMoney(document.totalCents, currency)}`;
    return { icon: 'receipt-outline', tone: 'success', subtitle, badge: REVERSAL_BADGES[document.reversal] };
  }
  if (document.kind === 'insurance') {
    const badge = document.isArchived ? { label: 'Replaced', tone: 'neutral' } : undefined;
    return {
      icon: 'shield-checkmark-outline',
      tone: 'accent',
      subtitle: `Added ${date} · ${fileType}`,
      badge,
    };
  }
  const badge = isNewDocument(document) ? { label: 'New', tone: 'gold' } : undefined;
  return { icon: 'document-text-outline', tone: 'info', subtitle: `Shared ${date} · ${fileType}`, badge };
}

const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

/** Matches every typed word against the title, in any order, whatever its case or accents. */
export function searchDocuments(documents, searchText) {
  const words = foldText(searchText).split(/\s+/);
  return documents.filter((document) => words.every((word) => foldText(document.title).includes(word)));
}

export const groupDocumentsByMonth = (documents, clock) =>
  groupRows(documents, (document) => formatCreationDate(document, 'MMMM yyyy', clock));
