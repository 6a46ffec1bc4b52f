import { formatWeekdayDate } from '../../../../functions/domain/calendarDate';
import { formatMoney } from '../../../../functions/domain/money';
import { formatPaymentMethod } from '../../../../functions/domain/payments';
import { DetailRow } from '../../../components/DetailRow';
import { Banner, Button, ErrorBanner, RowGroup, Skeleton, Text } from '../../../components/ui';
import { useApi, useScreenHomeName, useTenancy } from '../../../context/AppContext';
import { useAction } from '../../../hooks/useAction';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useNextDebit } from '../../../hooks/useNextDebit';
import { getErrorMessage } from '../../../utils/errorMessages';

/** Shows the first debit under `settings`, and saves them together with what the tenant was shown. */
export function AutopayConsent({ settings, isEnabled, warning, onSaved }) {
  const api = useApi();
  const { id: tenancyId, currency } = useTenancy();
  const homeName = useScreenHomeName();
  const { dayOfMonth } = settings;
  const schedule = useAsyncValue(dayOfMonth, () => api.getAutopayRunDate({ tenancyId, dayOfMonth }));
  const runDate = schedule.value?.runDate;
  const debit = useNextDebit({ ...settings, runDate });

  const saveAction = useAction(
    async () => {
      const consent = { runDate, baseCents: debit.baseCents, surchargeCents: debit.surchargeCents };
      try {
        await api.saveAutopay({ tenancyId, ...settings, consent });
      } catch (error) {
        if (error.code === 'schedule-changed') schedule.reload();
        throw error;
      }
      onSaved();
    },
    { isErrorInline: true },
  );

  if (schedule.error) {
    return (
      <ErrorBanner message={getErrorMessage(schedule.error)} actionLabel="Retry" onPress={schedule.reload} />
    );
  }
  if (!debit) return <Skeleton shapes={['balance', 'row']} />;
  return (
    <>
      <ErrorBanner message={saveAction.errorMessage} />
      <RowGroup>
        {homeName && <DetailRow term="Home" value={homeName} />}
        <DetailRow term={isEnabled ? 'Next payment' : 'First payment'} value={formatWeekdayDate(runDate)} />
        <DetailRow term={debit.summary} value={formatMoney(debit.baseCents, currency)} />
        <DetailRow term="Surcharge" value={formatMoney(debit.surchargeCents, currency)} />
        <DetailRow
          term={debit.isEstimate ? 'Expected total' : 'Total'}
          value={formatMoney(debit.totalCents, currency)}
          isTotal
        />
      </RowGroup>
      {warning && <Banner tone="warning" icon="warning-outline" message={warning} />}
      {debit.isOverLimit && (
        <Banner
          tone="warning"
          icon="hand-left-outline"
          message="This is above your limit, so nothing would be taken."
        />
      )}
      <Text variant="secondary">
        You allow Porchlight to take every charge that’s due from {formatPaymentMethod(debit.paymentMethod)}{' '}
        each month, until you turn autopay off. You can skip or stop at any time.
      </Text>
      <Button
        label={isEnabled ? 'Agree and save' : 'Agree and turn on'}
        variant="accent"
        isBusy={saveAction.isPending}
        onPress={saveAction.run}
      />
    </>
  );
}
