import { useNavigation } from '@react-navigation/native';
import { formatWeekdayDate } from '../../functions/domain/calendarDate';
import { formatMoney } from '../../functions/domain/money';
import { useTenancy } from '../context/AppContext';
import { useNextDebit } from '../hooks/useNextDebit';
import { ListRow, RowGroup } from './ui';

function describeAutopay(autopay, debit, currency) {
  if (!autopay?.enabled) {
    return { subtitle: 'Never miss a due date', badge: { label: 'Off', tone: 'neutral' } };
  }
  if (!autopay.nextRunDate) {
    return { subtitle: 'Online payments are off', badge: { label: 'Paused', tone: 'warning' } };
  }
  const date = formatWeekdayDate(autopay.nextRunDate);
  const badge = { label: 'On', tone: 'success' };
  if (!debit || debit.totalCents === 0) return { subtitle: `Next on ${date}`, badge };
  const amount = formatMoney(debit.totalCents, currency);
  if (debit.isOverLimit) return { subtitle: `${amount} is above your limit`, subtitleTone: 'warning', badge };
  return { subtitle: `${debit.isEstimate ? 'About ' : ''}${amount} on ${date}`, badge };
}

export function AutopayRow({ autopay }) {
  const navigation = useNavigation();
  const { currency } = useTenancy();
  const debit = useNextDebit({ ...autopay, runDate: autopay?.nextRunDate });
  return (
    <RowGroup>
      <ListRow
        icon="repeat"
        title="Autopay"
        {...describeAutopay(autopay, debit, currency)}
        onPress={() => navigation.navigate('Autopay')}
      />
    </RowGroup>
  );
}
