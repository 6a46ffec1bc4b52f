import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatFullDate } from '../../../functions/domain/calendarDate';
import { selectComparedReports } from '../../../functions/domain/conditionReports';
import { t } from '../../../functions/domain/translation';
import { QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import {
  Button,
  Chips,
  Column,
  EmptyView,
  GroupedRow,
  ListRow,
  Screen,
  ScreenFrame,
  ScreenList,
  SectionHeading,
  Text,
} from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { useHomeClock } from '../../hooks/useClock';
import { useConditionReports } from '../../hooks/useConditionReports';
import { useParties } from '../../hooks/useParties';
import { useQuery } from '../../hooks/useQuery';
import { useShareComparison } from '../../hooks/useShareReport';
import { getAllRequestsQuery } from '../../services/queries';
import { groupRows } from '../../utils/groupedRows';
import { listRepairs } from '../../utils/reportComparison';
import { describeRequestIcon } from '../../utils/requestPresentation';
import { describeRepairDates, listComparisonSections } from '../../utils/sentReportPresentation';
import { ComparisonCard } from './ComparisonCard';
import { ShareFooter } from './ShareFooter';

const EMPTY_SECTION = { entries: [] };

const getScreenTitle = () => t('Move-in and move-out');
const getRepairsTitle = () => t('Repairs during the tenancy');
const getRowType = (row) => (row.record ? 'repair' : 'pair');

function RepairRow({ record: repair, groupTitle, isLastInGroup }) {
  const navigation = useNavigation();
  const { icon, tone } = describeRequestIcon(repair);
  return (
    <GroupedRow groupTitle={groupTitle} isLastInGroup={isLastInGroup}>
      <ListRow
        icon={icon}
        tone={tone}
        title={repair.title}
        subtitle={describeRepairDates(repair, useHomeClock())}
        onPress={() => navigation.push('RequestDetail', { requestId: repair.id })}
      />
    </GroupedRow>
  );
}

function RepairsPlaceholder({ result }) {
  return (
    <Column>
      <SectionHeading title={getRepairsTitle()} />
      {result.data ? (
        <Text color="textSecondary">{t('No repairs were reported through Porchlight.')}</Text>
      ) : (
        <QueryPlaceholder results={[result]} shapes={['row']} />
      )}
    </Column>
  );
}

function Comparison({ moveIn, moveOut, reportsResult }) {
  const clock = useHomeClock();
  const parties = useParties();
  const requestsResult = useQuery(getAllRequestsQuery(useTenancy().id));
  const [sectionId, setSectionId] = useState(null);
  const comparisonShare = useShareComparison({ moveIn, moveOut, parties });

  const sections = listComparisonSections(moveIn, moveOut);
  const section = sections.find(({ id }) => id === sectionId) ?? sections[0] ?? EMPTY_SECTION;
  const repairRows = groupRows(listRepairs(requestsResult.data ?? []), getRepairsTitle);
  const formatDate = ({ createdAt }) => formatFullDate(clock.getDate(createdAt));
  const renderRow = ({ item: row }) =>
    row.record ? (
      <RepairRow {...row} />
    ) : (
      <ComparisonCard pair={row} moveInDate={formatDate(moveIn)} moveOutDate={formatDate(moveOut)} />
    );
  const header = (
    <>
      <StaleBanner result={reportsResult} />
      <Chips
        label={t('Room')}
        options={sections.map(({ id, title }) => ({ value: id, label: title }))}
        value={section.id}
        onChange={setSectionId}
      />
      {section.note && <Text color="textSecondary">{section.note}</Text>}
      {section.entries.length === 0 && <Text color="textSecondary">{t('No items were listed.')}</Text>}
    </>
  );

  return (
    <ScreenFrame title={getScreenTitle()} footer={<ShareFooter recordShare={comparisonShare} />}>
      <ScreenList
        header={header}
        data={[...section.entries, ...repairRows]}
        getItemType={getRowType}
        renderItem={renderRow}
        ListFooterComponent={repairRows.length === 0 ? <RepairsPlaceholder result={requestsResult} /> : null}
      />
    </ScreenFrame>
  );
}

export default function ComparisonScreen({ navigation }) {
  const reportsResult = useConditionReports();
  const { moveIn, moveOut } = selectComparedReports(reportsResult.data ?? []);
  if (moveIn && moveOut) {
    return <Comparison moveIn={moveIn} moveOut={moveOut} reportsResult={reportsResult} />;
  }
  return (
    <Screen title={getScreenTitle()}>
      {reportsResult.data ? (
        <EmptyView
          icon="git-compare-outline"
          title={t('Nothing to compare yet')}
          message={t('Once you’ve sent a move-in and a move-out report, they appear here side by side.')}
        >
          <Button label={t('Go back')} variant="outline" onPress={navigation.goBack} />
        </EmptyView>
      ) : (
        <QueryPlaceholder results={[reportsResult]} shapes={['heading', 'page']} />
      )}
    </Screen>
  );
}
