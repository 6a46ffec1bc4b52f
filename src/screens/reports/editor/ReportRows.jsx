import { useNavigation } from '@react-navigation/native';
import { listReportPhotos } from '../../../../functions/domain/conditionReports';
import { t } from '../../../../functions/domain/translation';
import { Button, ListRow, RowGroup, SectionHeading } from '../../../components/ui';
import { useTenantStores } from '../../../context/AppContext';
import { useHomeClock, useToday } from '../../../hooks/useClock';
import { useConditionReports } from '../../../hooks/useConditionReports';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useDelivery } from '../../../hooks/useOutbox';
import { isUploaded } from '../../../stores/outbox/outboxItems';
import { SPACING } from '../../../theme/tokens';
import { formatShortDate } from '../../../utils/dates';
import {
  describePhotoCount,
  describeProgress,
  describeUploads,
  joinDetails,
} from '../../../utils/reportDraftPresentation';
import { getReportTitle } from '../../../utils/sentReportPresentation';
import { useQueuedReport, useReportDraft } from './useReportDraft';

const RETRY_STYLE = { marginHorizontal: SPACING.lg, marginBottom: SPACING.md };

function SentRow({ report }) {
  const navigation = useNavigation();
  const date = formatShortDate(useHomeClock().getDate(report.createdAt), useToday());
  return (
    <ListRow
      icon="camera-outline"
      tone="success"
      title={getReportTitle(report.kind)}
      subtitle={joinDetails([
        t('Sent {{date}}', { date, context: 'report' }),
        describePhotoCount(listReportPhotos(report).length),
      ])}
      onPress={() => navigation.navigate('Report', { reportId: report.id })}
    />
  );
}

function QueuedRow({ item, ...rowProps }) {
  const { outbox } = useTenantStores();
  const { label, detail, needsAttention, isSending } = useDelivery(item.id);
  const photoCount = item.attachments.length;
  const progress = photoCount > 0 && describeUploads(item.attachments.filter(isUploaded).length, photoCount);
  return (
    <>
      <ListRow
        icon="cloud-upload-outline"
        tone={needsAttention ? 'danger' : 'neutral'}
        subtitle={joinDetails(isSending ? [detail, progress] : [label, detail])}
        subtitleTone={needsAttention ? 'danger' : undefined}
        {...rowProps}
      />
      {needsAttention && !item.refusalCode && (
        <Button
          label={t('Retry')}
          icon="refresh"
          variant="outline"
          isCompact
          onPress={() => outbox.retryQueue(item.id)}
          style={RETRY_STYLE}
        />
      )}
    </>
  );
}

function describeNotStarted(kind, result, isOffline) {
  if (result.data) {
    return kind === 'move_in' ? t('Record how your home looks now') : t('Do this on your last day');
  }
  return isOffline || result.hasFailed ? t('Couldn’t check whether you’ve sent one') : t('Loading…');
}

/** Returns the rows of `kind`: each sent report, then the queued report, the draft or the invitation to start. */
function useKindRows(kind, result) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const queuedItem = useQueuedReport(kind);
  const { hasDraft, content } = useReportDraft(kind);
  const reports = (result.data ?? []).filter((report) => report.kind === kind);
  const sentRows = reports.map((report) => <SentRow key={report.id} report={report} />);
  const rowProps = {
    title: getReportTitle(kind),
    onPress: () => navigation.navigate('ReportEditor', { kind }),
  };

  if (queuedItem && !reports.some(({ id }) => id === queuedItem.id)) {
    return [...sentRows, <QueuedRow key={kind} item={queuedItem} {...rowProps} />];
  }
  if (hasDraft) {
    const subtitle = joinDetails([t('Not sent yet'), describeProgress(content.rooms)]);
    return [...sentRows, <ListRow key={kind} icon="create-outline" subtitle={subtitle} {...rowProps} />];
  }
  if (sentRows.length > 0) {
    // The comparison uses the earliest move-in report, so a second one would not change it.
    if (kind === 'move_in') return sentRows;
    return [
      ...sentRows,
      <ListRow
        key={kind}
        icon="add"
        tone="neutral"
        title={t('Make another move-out report')}
        subtitle={t('The comparison uses the latest one')}
        onPress={rowProps.onPress}
      />,
    ];
  }
  const subtitle = describeNotStarted(kind, result, isOffline);
  return [<ListRow key={kind} icon="camera-outline" tone="neutral" subtitle={subtitle} {...rowProps} />];
}

export function ReportRows() {
  const navigation = useNavigation();
  const result = useConditionReports();
  const moveInRows = useKindRows('move_in', result);
  const moveOutRows = useKindRows('move_out', result);
  const canCompare = ['move_in', 'move_out'].every((kind) =>
    result.data?.some((report) => report.kind === kind),
  );
  return (
    <>
      <SectionHeading title={t('Protect your deposit')} />
      <RowGroup>
        {moveInRows}
        {moveOutRows}
        {canCompare && (
          <ListRow
            icon="git-compare-outline"
            tone="info"
            title={t('Compare')}
            subtitle={t('Move-in and move-out, side by side')}
            onPress={() => navigation.navigate('ReportComparison')}
          />
        )}
      </RowGroup>
    </>
  );
}
