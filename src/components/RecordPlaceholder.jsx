import { t } from '../../functions/domain/translation';
import { isRefusal } from '../utils/errors';
import { QueryPlaceholder } from './QueryStates';
import { EmptyView, Screen } from './ui';

const MISSING_RECORD_TEXTS = {
  charge: () => ({
    title: t('This charge isn’t here'),
    message: t('It may have been removed. The others are on the Pay tab.'),
  }),
  payment: () => ({
    title: t('This payment isn’t here'),
    message: t('It may have been removed. The others are on the Pay tab.'),
  }),
  request: () => ({
    title: t('This request isn’t here'),
    message: t('It may have been removed. The others are on the Requests tab.'),
  }),
  report: () => ({
    title: t('This report isn’t here'),
    message: t('It may have been removed. The others are on the Documents tab.'),
  }),
  document: () => ({
    title: t('This document isn’t here'),
    message: t('It may have been removed. The others are on the Documents tab.'),
  }),
};

/** Stands in for the screen of one record while it loads, or when a link names one that does not exist. */
export function RecordPlaceholder({ result, title, recordKind, shapes }) {
  return (
    <Screen title={title}>
      {result.data === null || isRefusal(result.error) ? (
        <EmptyView icon="search-outline" tone="neutral" {...MISSING_RECORD_TEXTS[recordKind]()} />
      ) : (
        <QueryPlaceholder results={[result]} shapes={shapes} />
      )}
    </Screen>
  );
}
