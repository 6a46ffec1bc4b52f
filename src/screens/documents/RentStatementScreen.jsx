import { useMemo, useState } from 'react';
import { formatMoney } from '../../../functions/domain/money';
import { t, withLanguage } from '../../../functions/domain/translation';
import { DetailRow } from '../../components/DetailRow';
import {
  Banner,
  Chips,
  EmptyView,
  HeaderButton,
  RowGroup,
  ScreenFrame,
  ScreenList,
} from '../../components/ui';
import { useLanguage, useTenancy, useTenantStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useHomeClock, useToday } from '../../hooks/useClock';
import { useFocusSignal } from '../../hooks/useFocusSignal';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useParties } from '../../hooks/useParties';
import { useLandlordContact } from '../../hooks/useProperty';
import { groupRows } from '../../utils/groupedRows';
import { buildLedger } from '../../utils/ledger';
import { describeInvalidCharges } from '../../utils/ledgerPresentation';
import { DEFAULT_PERIOD_VALUE, listPeriodOptions } from '../../utils/statementPeriods';
import { EntryRow } from '../statement/EntryRow';
import { StatementPlaceholder } from '../statement/StatementPlaceholder';
import { StatementSummary } from '../statement/StatementSummary';
import { useRentHistory } from '../statement/useRentHistory';

const renderRow = ({ item }) => <EntryRow {...item} />;

function buildStatement({ history, periodValue, ...context }) {
  const periodOptions = listPeriodOptions({ ...context, ...history });
  const periodOption = periodOptions.find(({ value }) => value === periodValue) ?? periodOptions[0];
  const ledger = buildLedger({ ...context, ...history, period: periodOption.period });
  const rows = groupRows([...ledger.entries].reverse(), ({ date }) => date.slice(0, 7));
  return { ...context, periodOptions, periodOption, ledger, rows };
}

function ShareButton({ statement }) {
  const { recordExports } = useTenantStores();
  const parties = useParties();
  const contact = useLandlordContact().data;
  const getFocusSignal = useFocusSignal();
  const shareAction = useAction(() =>
    recordExports.shareRentStatement({ ...statement, parties, contact }, getFocusSignal()),
  );
  return (
    <HeaderButton
      icon="share-outline"
      label={t('Share as PDF')}
      isBusy={shareAction.isPending}
      onPress={shareAction.run}
    />
  );
}

function StaleNotice({ error, onRetry }) {
  if (useIsOffline()) {
    return <Banner icon="cloud-offline-outline" message={t('Offline · this may be out of date')} />;
  }
  if (!error) return null;
  return (
    <Banner
      tone="warning"
      icon="refresh"
      message={t('This may be out of date.')}
      actionLabel={t('Retry')}
      onPress={onRetry}
    />
  );
}

function StatementHeader({ statement: { ledger, periodOptions, periodOption, rows }, onChangePeriod }) {
  const warning = describeInvalidCharges(ledger.invalidCharges);
  return (
    <>
      <Chips
        label={t('Period')}
        options={periodOptions}
        value={periodOption.value}
        onChange={onChangePeriod}
      />
      {warning && <Banner tone="warning" icon="alert-circle-outline" message={warning} />}
      {rows.length > 0 ? (
        <StatementSummary ledger={ledger} period={periodOption.period} />
      ) : (
        <EmptyView
          icon="reader-outline"
          title={periodOption.period ? t('Nothing in this period') : t('Nothing here yet')}
          message={t('Every charge and payment appears here with a running balance, ready to share.')}
        />
      )}
    </>
  );
}

export default function RentStatementScreen() {
  const tenancy = useTenancy();
  const clock = useHomeClock();
  const today = useToday();
  const { history, error, reload } = useRentHistory();
  const [periodValue, setPeriodValue] = useState(DEFAULT_PERIOD_VALUE);
  const language = useLanguage();
  const statement = useMemo(
    () =>
      withLanguage(
        language,
        () => history && buildStatement({ history, periodValue, tenancy, today, clock }),
      ),
    [history, periodValue, tenancy, today, clock, language],
  );
  const hasFigures = statement && (statement.rows.length > 0 || statement.ledger.openingCents !== 0);

  return (
    <ScreenFrame title={t('Rent statement')} action={hasFigures && <ShareButton statement={statement} />}>
      <ScreenList
        data={statement?.rows}
        renderItem={renderRow}
        header={
          statement ? (
            <>
              <StaleNotice error={error} onRetry={reload} />
              <StatementHeader statement={statement} onChangePeriod={setPeriodValue} />
            </>
          ) : (
            <StatementPlaceholder error={error} onRetry={reload} />
          )
        }
        ListFooterComponent={
          hasFigures ? (
            <RowGroup>
              <DetailRow
                term={t('Opening balance')}
                value={formatMoney(statement.ledger.openingCents, tenancy.currency)}
              />
            </RowGroup>
          ) : null
        }
      />
    </ScreenFrame>
  );
}
