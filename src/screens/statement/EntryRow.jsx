import { useNavigation } from '@react-navigation/native';
import { formatMonthDay } from '../../../functions/domain/calendarDate';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../../functions/domain/translation';
import { GroupedRow } from '../../components/ui';
import { withLanguageUpdates } from '../../components/withLanguageUpdates';
import { useTenancy } from '../../context/AppContext';
import { describeEntry, isEntryUndated } from '../../utils/ledgerPresentation';
import { formatMonthYear } from '../../utils/statementPeriods';
import { LedgerRow } from './LedgerRow';

function getEntryRoute({ payment, charge }) {
  if (payment) return ['PaymentDetail', { paymentId: payment.id }];
  return charge.id ? ['ChargeDetail', { chargeId: charge.id }] : null;
}

/** `groupTitle` is a month as `YYYY-MM`. */
export const EntryRow = withLanguageUpdates(function EntryRow({ record: entry, groupTitle, isLastInGroup }) {
  const navigation = useNavigation();
  const tenancy = useTenancy();
  const { title, detail, dueNote, icon, tone } = describeEntry(entry, tenancy);
  const deltaCents = entry.chargedCents - entry.paidCents;
  const dateText = isEntryUndated(entry) ? t('Not dated') : formatMonthDay(entry.date);
  const route = getEntryRoute(entry);
  return (
    <GroupedRow groupTitle={groupTitle && formatMonthYear(groupTitle)} isLastInGroup={isLastInGroup}>
      <LedgerRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={[dueNote ?? dateText, detail].filter(Boolean).join(' · ')}
        amount={entry.kind === 'uncounted' ? null : formatMoney(deltaCents, tenancy.currency)}
        isReduction={deltaCents < 0}
        balance={formatMoney(entry.balanceCents, tenancy.currency)}
        onPress={route && (() => navigation.navigate(...route))}
      />
    </GroupedRow>
  );
});
