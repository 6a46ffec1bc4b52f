import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { InsuranceRow } from '../../components/InsuranceRow';
import { NextPageIndicator, QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { RentStatementRow } from '../../components/RentStatementRow';
import {
  Chips,
  EmptyView,
  GroupedRow,
  ListRow,
  ScreenFrame,
  ScreenList,
  TextField,
} from '../../components/ui';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useHomeClock } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePagedQuery } from '../../hooks/useQuery';
import { getDocumentsQuery } from '../../services/queries';
import { describeDocument, groupDocumentsByMonth, searchDocuments } from '../../utils/documentPresentation';

const DOCUMENT_FILTERS = [
  {
    value: null,
    label: 'All',
    emptyTitle: 'No documents yet',
    emptyMessage: 'Receipts, and anything your landlord shares, will appear here.',
  },
  {
    value: 'receipt',
    label: 'Receipts',
    emptyTitle: 'No receipts yet',
    emptyMessage: 'You get a receipt each time a payment clears.',
  },
  {
    value: 'shared',
    label: 'Shared',
    emptyTitle: 'Nothing shared yet',
    emptyMessage: 'Your lease and notices appear here when your landlord shares them.',
  },
  {
    value: 'insurance',
    label: 'Insurance',
    emptyTitle: 'No policy yet',
    emptyMessage: 'Add your policy above and we’ll remind you before it expires.',
  },
];

const DocumentRow = memo(function DocumentRow({ record, groupTitle, isLastInGroup }) {
  const navigation = useNavigation();
  const { currency } = useTenancy();
  const clock = useHomeClock();
  return (
    <GroupedRow groupTitle={groupTitle} isLastInGroup={isLastInGroup}>
      <ListRow
        title={record.title}
        {...describeDocument(record, currency, clock)}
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
        title="No matches"
        message="Try another word from the title, or another filter."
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
      title="No matches on this phone"
      message="Older documents will load when you’re connected."
    />
  );
}

export default function DocumentsTab() {
  const { retryPendingOperations } = useTenantStores();
  const tenancy = useTenancy();
  const clock = useHomeClock();
  const [kind, setKind] = useState(null);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  // Firestore has no text search, so a search watches the whole list and filters it here.
  const result = usePagedQuery(getDocumentsQuery(tenancy.id, kind), { isExhaustive: isSearching });
  const rows = useMemo(
    () => groupDocumentsByMonth(searchDocuments(result.data ?? [], searchText), clock),
    [result.data, searchText, clock],
  );
  // Once every document is on the phone, a filter needs no answer of its own.
  const allResult = usePagedQuery(getDocumentsQuery(tenancy.id));
  const isComplete = (result.data && !result.isLoadingMore) || (allResult.data && !allResult.hasMore);
  const isOffline = useIsOffline();

  return (
    <ScreenFrame title="Documents" subtitle="Receipts, lease and insurance">
      <ScreenList
        data={rows}
        renderItem={renderRow}
        onRefresh={retryPendingOperations}
        onEndReached={result.loadMore}
        header={
          <>
            <StaleBanner result={result} />
            <TextField
              label="Search documents"
              isLabelHidden
              icon="search-outline"
              placeholder="Search by title"
              value={searchText}
              onChangeText={setSearchText}
              autoCorrect={false}
              returnKeyType="search"
              clearButtonMode="while-editing"
            />
            <Chips label="Document type" options={DOCUMENT_FILTERS} value={kind} onChange={setKind} />
            {!isSearching && (kind === null || kind === 'receipt') && <RentStatementRow />}
            {!isSearching && (kind === null || kind === 'insurance') && <InsuranceRow />}
          </>
        }
        ListEmptyComponent={
          isComplete ? (
            <EmptyDocuments
              filter={DOCUMENT_FILTERS.find(({ value }) => value === kind)}
              isSearching={isSearching}
            />
          ) : (
            <IncompleteResult result={result} isOffline={isOffline && Boolean(allResult.data)} />
          )
        }
        ListFooterComponent={rows.length > 0 ? <NextPageIndicator result={result} /> : null}
      />
    </ScreenFrame>
  );
}
