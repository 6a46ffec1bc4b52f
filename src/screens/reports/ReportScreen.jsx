import { StyleSheet } from 'react-native';
import { formatFullDate } from '../../../functions/domain/calendarDate';
import { t } from '../../../functions/domain/translation';
import { StaleBanner } from '../../components/QueryStates';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import {
  Badge,
  Card,
  Column,
  GroupedRow,
  Row,
  RowContent,
  ScreenFrame,
  ScreenList,
  Text,
} from '../../components/ui';
import { useHomeClock } from '../../hooks/useClock';
import { useHomeRecord } from '../../hooks/useHomeRecord';
import { useParties } from '../../hooks/useParties';
import { useShareReport } from '../../hooks/useShareReport';
import { SPACING } from '../../theme/tokens';
import { getReportTitle, listReportSections } from '../../utils/sentReportPresentation';
import { PhotoButton } from './PhotoButton';
import { ShareFooter } from './ShareFooter';

// Three thumbnails fit in one row at 320 points.
const MAX_THUMBNAIL_COUNT = 3;
const THUMBNAIL_SIZE = 78;

/** A section with no entries has one row, whose `entry` is null. */
function listRows(report) {
  return listReportSections(report).flatMap(({ id, title, entries }) =>
    (entries.length > 0 ? entries : [null]).map((entry, index, rowEntries) => ({
      id: `${id}/${entry?.id}`,
      entry,
      groupTitle: index === 0 ? title : null,
      isLastInGroup: index === rowEntries.length - 1,
    })),
  );
}

function EntryDetails({ entry: { name, state, note, photos } }) {
  return (
    <>
      <Row isSpread isWrapping>
        <Text variant="strong">{name}</Text>
        <Badge {...state} />
      </Row>
      {note ? (
        <Text color="textSecondary" selectable>
          {note}
        </Text>
      ) : null}
      {photos.length > 0 && (
        <Row gap="sm">
          {photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo, index) => (
            <PhotoButton
              key={photo.id}
              photos={photos}
              index={index}
              hiddenCount={index === MAX_THUMBNAIL_COUNT - 1 ? photos.length - MAX_THUMBNAIL_COUNT : 0}
              label={t('{{name}}, open photo {{number}} of {{total}}', {
                name,
                number: index + 1,
                total: photos.length,
              })}
              width={THUMBNAIL_SIZE}
            />
          ))}
        </Row>
      )}
    </>
  );
}

function renderRow({ item: { entry, groupTitle, isLastInGroup } }) {
  return (
    <GroupedRow groupTitle={groupTitle} isLastInGroup={isLastInGroup}>
      <Column gap="sm" style={styles.entry}>
        {entry ? (
          <EntryDetails entry={entry} />
        ) : (
          <Text color="textSecondary">{t('No items were listed.')}</Text>
        )}
      </Column>
    </GroupedRow>
  );
}

function SentReport({ result }) {
  const report = result.data;
  const clock = useHomeClock();
  const reportShare = useShareReport({ report, parties: useParties() });
  const header = (
    <>
      <StaleBanner result={result} />
      <Card>
        <RowContent
          icon="lock-closed"
          tone="success"
          title={t('Dated {{date}} at {{time}}', {
            date: formatFullDate(clock.getDate(report.createdAt)),
            time: clock.formatTime(report.createdAt),
          })}
          subtitle={t(
            'This is your own record, and nobody can edit it in the app. Share the PDF to give your manager a copy.',
          )}
        />
      </Card>
    </>
  );
  return (
    <ScreenFrame title={getReportTitle(report.kind)} footer={<ShareFooter recordShare={reportShare} />}>
      <ScreenList header={header} data={listRows(report)} renderItem={renderRow} />
    </ScreenFrame>
  );
}

export default function ReportScreen({ route }) {
  const result = useHomeRecord('conditionReports', route.params.reportId);
  if (result.data) return <SentReport result={result} />;
  return (
    <RecordPlaceholder
      result={result}
      title={t('Report')}
      recordKind="report"
      shapes={['row', 'heading', 'page']}
    />
  );
}

const styles = StyleSheet.create({ entry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
