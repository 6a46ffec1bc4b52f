import { isRefusal } from '../utils/errors';
import { QueryPlaceholder } from './QueryStates';
import { EmptyView, Screen } from './ui';

/** Stands in for the screen of one record while it loads, or when a link names one that does not exist. */
export function RecordPlaceholder({ result, title, recordName, tabName, shapes }) {
  return (
    <Screen title={title}>
      {result.data === null || isRefusal(result.error) ? (
        <EmptyView
          icon="search-outline"
          tone="neutral"
          title={`This ${recordName} isn’t here`}
          message={`It may have been removed. The others are on the ${tabName} tab.`}
        />
      ) : (
        <QueryPlaceholder results={[result]} shapes={shapes} />
      )}
    </Screen>
  );
}
