import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { formatDocumentTitle } from '../../../functions/domain/documentTitles';
import { t, withLanguage } from '../../../functions/domain/translation';
import { InsuranceRow } from '../../components/InsuranceRow';
import { LeaseDocumentRow, LeaseRow } from '../../components/LeaseRows';
import { NextPageIndicator, QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { RentStatementRow } from '../../components/RentStatementRow';
import {
  Chips,
  EmptyView,
  GroupedRow,
  ListRow,
  RowGroup,
  ScreenFrame,
  ScreenList,
  TextField,
} from '../../components/ui';
import { withLanguageUpdates } from '../../components/withLanguageUpdates';
import { useLanguage, useTenancy, useTenantStores } from '../../context/AppContext';
import { useHomeClock, useToday } from '../../hooks/useClock';
import { useArchiveState } from '../../hooks/useInsurancePolicy';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLeaseDocument } from '../../hooks/useLeaseDocument';
import { usePagedQuery } from '../../hooks/useQuery';
import { getDocumentsQuery } from '../../services/queries';
import { describeDocument, searchDocuments } from '../../utils/documentPresentation';
import { groupRows } from '../../utils/groupedRows';

const getDocumentFilters = () => [
  {
    value: null,
    label: t('All', { context: 'documents' }),
    emptyTitle: t('No documents yet'),
    emptyMessage: t('Receipts, and anything your landlord shares, will appear here.'),
  },
  {
    value: 'receipt',
    label: t('Receipts'),
    emptyTitle: t('No receipts yet'),
    emptyMessage: t('You get a receipt each time a payment clears.'),
  },
  {
    value: 'shared',
    label: t('Shared', { context: 'documents' }),
    emptyTitle: t('Nothing shared yet'),
    emptyMessage: t('Your lease and notices appear here when your landlord shares them.'),
  },
  {
    value: 'insurance',
    label: t('Insurance'),
    emptyTitle: t('No policy yet'),
    emptyMessage: t('Your insurance files for this home appear here.'),
  },
];

const DocumentRow = withLanguageUpdates(function DocumentRow({ record, groupTitle, isLastInGroup }) {
  const navigation = useNavigation();
  const { currency } = useTenancy();
  const clock = useHomeClock();
  const today = useToday();
  return (
    <GroupedRow groupTitle={groupTitle} isLastInGroup={isLastInGroup}>
      <ListRow
        title={formatDocumentTitle(record)}
        {...describeDocument(record, { currency, clock, today })}
        onPress={() => navigation.navigate('DocumentViewer', { documentId: record.id })}
      />
    </GroupedRow>
  );
});

const renderRow = ({ item }) => <DocumentRow {...item} />;

function EmptyDocuments({ filter, isSearching }) {
  if (isSearching) {
    return (
      <EmptyView
        icon="search-outline"
        tone="neutral"
        title={t('No matches')}
        message={t('Try another word, or another filter.')}
      />
    );
  }
  return <EmptyView icon="folder-open-outline" title={filter.emptyTitle} message={filter.emptyMessage} />;
}

function IncompleteResult({ result, isOffline }) {
  if (!isOffline) return <QueryPlaceholder results={[result]} />;
  return (
    <EmptyView
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('No matches on this phone')}
      message={t('Older documents will load when you’re connected.')}
    />
  );
}

export default function DocumentsTab() {
  const { retryPendingOperations } = useTenantStores();
  const tenancy = useTenancy();
  const leaseDocument = useLeaseDocument();
  const [kind, setKind] = useState(null);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  // Firestore has no text search, so a search watches the whole list and filters it here.
  const result = usePagedQuery(getDocumentsQuery(tenancy.id, kind), { isExhaustive: isSearching });
  const documents = useArchiveState(result.data);
  const isLeaseShown = !isSearching && (kind === null || kind === 'shared');
  const pinnedDocument = isLeaseShown ? leaseDocument : null;
  const filter = getDocumentFilters().find(({ value }) => value === kind);
  const language = useLanguage();
  const rows = useMemo(() => {
    const matches = searchDocuments(documents ?? [], searchText, leaseDocument?.id);
    return groupRows(
      matches.filter(({ id }) => id !== pinnedDocument?.id),
      () => withLanguage(language, () => t('Newest first')),
    );
  }, [documents, searchText, leaseDocument, pinnedDocument, language]);
  // Once every document is on the phone, a filter needs no answer of its own.
  const allResult = usePagedQuery(getDocumentsQuery(tenancy.id));
  const isComplete = (result.data && !result.isLoadingMore) || (allResult.data && !allResult.hasMore);
  const isOffline = useIsOffline();

  return (
    <ScreenFrame title={t('Documents')} subtitle={t('Receipts, lease and insurance')}>
      <ScreenList
        data={rows}
        renderItem={renderRow}
        onRefresh={retryPendingOperations}
        onEndReached={result.loadMore}
        header={
          <>
            <StaleBanner result={result} />
            <TextField
              label={t('Search documents')}
              isLabelHidden
              icon="search-outline"
              placeholder={t('Search by title or type')}
              value={searchText}
              onChangeText={setSearchText}
              autoCorrect={false}
              returnKeyType="search"
              clearButtonMode="while-editing"
            />
            <Chips
              label={t('Document type')}
              options={getDocumentFilters()}
              value={kind}
              onChange={setKind}
            />
            {isLeaseShown && (
              <RowGroup>
                <LeaseRow />
                {pinnedDocument && <LeaseDocumentRow document={pinnedDocument} />}
              </RowGroup>
            )}
            {!isSearching && (kind === null || kind === 'insurance') && <InsuranceRow />}
            {!isSearching && (kind === null || kind === 'receipt') && <RentStatementRow />}
          </>
        }
        ListEmptyComponent={
          isComplete ? (
            !pinnedDocument && <EmptyDocuments filter={filter} isSearching={isSearching} />
          ) : (
            <IncompleteResult result={result} isOffline={isOffline && Boolean(allResult.data)} />
          )
        }
        ListFooterComponent={rows.length > 0 ? <NextPageIndicator result={result} /> : null}
      />
    </ScreenFrame>
  );
}
