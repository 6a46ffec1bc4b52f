import { formatFullDate } from '../../../functions/domain/calendarDate';
import { selectComparedReports, sortReportsByAge } from '../../../functions/domain/conditionReports';
import { t } from '../../../functions/domain/translation';
import { MissingPhotosSheet } from '../../components/MissingPhotosSheet';
import { QueryPlaceholder } from '../../components/QueryStates';
import { ListRow, RowGroup } from '../../components/ui';
import { TenancyContext, useScreenHomeName } from '../../context/AppContext';
import { useHomeClock } from '../../hooks/useClock';
import { useConditionReports } from '../../hooks/useConditionReports';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useParties } from '../../hooks/useParties';
import { useShareComparison, useShareReport } from '../../hooks/useShareReport';
import { HomeClockProvider } from '../../navigation/HomeClockProvider';
import { HomeNameScope } from '../../navigation/HomeNameScope';

function getReportRowTitle(kind, homeName) {
  if (kind === 'move_in') {
    return homeName
      ? t('Save the move-in report for {{homeName}}', { homeName })
      : t('Save your move-in report first');
  }
  return homeName
    ? t('Save the move-out report for {{homeName}}', { homeName })
    : t('Save your move-out report first');
}

/** `recordShare` is the result of `useRecordShare`. */
function ExportRow({ title, subtitle, recordShare }) {
  const { startShare, isPending } = recordShare;
  return (
    <>
      <ListRow
        icon="download-outline"
        title={title}
        subtitle={isPending ? t('Preparing the PDF…') : subtitle}
        isBusy={isPending}
        onPress={startShare}
      />
      <MissingPhotosSheet recordShare={recordShare} />
    </>
  );
}

function ReportRow({ report }) {
  const date = formatFullDate(useHomeClock().getDate(report.createdAt));
  const title = getReportRowTitle(report.kind, useScreenHomeName());
  const recordShare = useShareReport({ report, parties: useParties() });
  return (
    <ExportRow
      title={title}
      subtitle={t('A PDF dated {{date}}, with its photos.', { date })}
      recordShare={recordShare}
    />
  );
}

function ComparisonRow({ moveIn, moveOut }) {
  const homeName = useScreenHomeName();
  const recordShare = useShareComparison({ moveIn, moveOut, parties: useParties() });
  return (
    <ExportRow
      title={
        homeName ? t('Save the comparison for {{homeName}}', { homeName }) : t('Save your comparison first')
      }
      subtitle={t('A PDF of move-in and move-out, side by side.')}
      recordShare={recordShare}
    />
  );
}

function HomeReportRows() {
  const result = useConditionReports();
  const isOffline = useIsOffline();
  // Deletion is disabled offline, and the screen already says so.
  if (!result.data) return isOffline ? null : <QueryPlaceholder results={[result]} shapes={['row']} />;
  if (result.data.length === 0) return null;
  const { moveIn, moveOut } = selectComparedReports(result.data);
  return (
    <RowGroup>
      {sortReportsByAge(result.data).map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
      {moveIn && moveOut && <ComparisonRow moveIn={moveIn} moveOut={moveOut} />}
    </RowGroup>
  );
}

/** Offers the report PDFs of `tenancy`, which need not be the selected home. */
export function ReportExportRows({ tenancy }) {
  return (
    <TenancyContext value={tenancy}>
      <HomeClockProvider>
        <HomeNameScope>
          <HomeReportRows />
        </HomeNameScope>
      </HomeClockProvider>
    </TenancyContext>
  );
}
