import { t } from '../../../../functions/domain/translation';
import { DetailRow } from '../../../components/DetailRow';
import { Banner, Button, ErrorBanner, RowGroup, Skeleton, Text } from '../../../components/ui';
import { useApi, useScreenHomeName, useTenancy } from '../../../context/AppContext';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useAutopayChange } from '../../../hooks/useAutopayChange';
import { useAutopayState } from '../../../hooks/useAutopayState';
import { listConsentNotices } from '../../../utils/autopayNotices';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatMethodName } from '../../../utils/paymentPresentation';
import { NextDebitCard } from './NextDebitCard';

const getSaveErrorMessages = () => ({
  'method-unavailable': t('That payment method can’t be used, so this wasn’t saved. Choose another one.'),
  'online-payments-off': t('Your landlord has turned off online payments, so autopay can’t be turned on.'),
  'landlord-data-invalid': t('Your landlord needs to correct some details first, so this wasn’t saved.'),
});

function createConsent({ runDate, debitCents, quote, blocker }) {
  const { baseCents, surchargeCents } = quote;
  return { runDate, debitCents, baseCents, surchargeCents, isOverLimit: blocker === 'over-limit' };
}

/** Shows the plan under `settings`, and saves them together with what the tenant was shown. */
export function AutopayConsent({ settings, isEnabled, onSaved }) {
  const api = useApi();
  const { id: tenancyId, dueDay } = useTenancy();
  const homeName = useScreenHomeName();
  const { dayOfMonth } = settings;
  const schedule = useAsyncValue(dayOfMonth, () => api.getAutopayRunDate({ tenancyId, dayOfMonth }));
  const state = useAutopayState({ ...settings, nextRunDate: schedule.value?.runDate });
  const { forecast, paymentMethod } = state;

  const saveAction = useAutopayChange({
    async sendChange(change) {
      try {
        await api.saveAutopay({ tenancyId, ...change, consent: createConsent(forecast) });
      } catch (error) {
        if (error.code === 'schedule-changed') schedule.reload();
        throw error;
      }
    },
    isApplied: (autopay, change) =>
      autopay.enabled && Object.entries(change).every(([field, value]) => autopay[field] === value),
    onApplied: onSaved,
    messages: getSaveErrorMessages(),
  });

  if (schedule.error) {
    const message = getErrorMessage(schedule.error, getSaveErrorMessages());
    return <ErrorBanner message={message} actionLabel={t('Retry')} onPress={schedule.reload} />;
  }
  if (!forecast) return <Skeleton shapes={['balance', 'row']} />;
  return (
    <>
      {homeName && (
        <RowGroup>
          <DetailRow term={t('Home', { context: 'dwelling' })} value={homeName} />
        </RowGroup>
      )}
      <NextDebitCard title={isEnabled ? t('Next payment') : t('First payment')} forecast={forecast} />
      {listConsentNotices(state, dueDay).map(({ tone, icon, title, message }) => (
        <Banner key={title} tone={tone} icon={icon} title={title} message={message} />
      ))}
      <Text variant="secondary">
        {t(
          'You allow Porchlight to take every charge that’s due from {{method}} each month, until you turn autopay off. You can skip or stop at any time.',
          { method: formatMethodName(paymentMethod) },
        )}
      </Text>
      <ErrorBanner message={saveAction.errorMessage} />
      <Button
        label={isEnabled ? t('Agree and save') : t('Agree and turn on')}
        variant="accent"
        isBusy={saveAction.isPending}
        onPress={() => saveAction.run(settings)}
      />
    </>
  );
}
