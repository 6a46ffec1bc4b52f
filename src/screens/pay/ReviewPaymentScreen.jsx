import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../../functions/domain/translation';
import { isLoaded, QueryPlaceholder } from '../../components/QueryStates';
import { Button, EmptyView, Screen, Text } from '../../components/ui';
import { useServices, useTenancy, useTenantStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBalance } from '../../hooks/useBalance';
import { useInvalidData } from '../../hooks/useInvalidData';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMountedRef } from '../../hooks/useMountedRef';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { usePaymentSettings } from '../../hooks/useProperty';
import { buildReview, toPaymentInput } from '../../utils/paymentReview';
import { ReviewDetails } from './ReviewDetails';

const getConfirmMessages = () => ({
  'provider-not-configured': t('Paying in the app isn’t available yet. Nothing was charged.'),
});

const LEAVE_DELAY_MS = 15_000;
const getSlowPaymentNote = () =>
  t('This is taking longer than usual. You can leave: the result will be on Home and Pay.');

/** Keeps the tenant on the screen for the first `LEAVE_DELAY_MS` of a submission. Returns true after that. */
function useSubmissionGuard(isSubmitting) {
  const [isSlow, setIsSlow] = useState(false);
  usePreventRemove(isSubmitting && !isSlow, () => {});
  useAnnouncement(isSlow ? getSlowPaymentNote() : null);
  useEffect(() => {
    if (!isSubmitting) return undefined;
    const timer = setTimeout(() => setIsSlow(true), LEAVE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isSubmitting]);
  return isSlow;
}

export default function ReviewPaymentScreen({ navigation, route }) {
  const { chargeIds, methodId } = route.params;
  const { haptics } = useServices();
  const { checkout } = useTenantStores();
  const { id: tenancyId, currency } = useTenancy();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const isMounted = useMountedRef();
  const balance = useBalance();
  const { isPaymentBlocked } = useInvalidData();
  const methods = usePaymentMethods();
  const settings = usePaymentSettings();
  const [partText, setPartText] = useState(route.params.partText ?? null);
  // Confirming reserves the charges, so the screen holds what was confirmed instead of following them.
  const [confirmedReview, setConfirmedReview] = useState(null);
  const [paymentId, setPaymentId] = useState(null);

  async function submitReview(review) {
    const result = await checkout.submitPayment({ tenancyId, ...toPaymentInput(review) });
    // Once the tenant has left, UnknownPaymentBanner shows the result.
    if (!isMounted.current) return;
    if (result.refusal) {
      checkout.markResultSeen(result.paymentId);
      throw result.refusal;
    }
    setPaymentId(result.paymentId);
  }

  const payAction = useAction(
    async (review) => {
      setConfirmedReview(review);
      haptics.playTap();
      try {
        await submitReview(review);
      } catch (error) {
        setConfirmedReview(null);
        throw error;
      }
    },
    { isErrorInline: true, messages: getConfirmMessages() },
  );

  const isSlow = useSubmissionGuard(confirmedReview !== null && paymentId === null);
  useEffect(() => {
    if (!paymentId || !isFocused) return;
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [tabsRoute, { name: 'PaymentResult', params: { paymentId, chargeIds, partText } }],
    });
  }, [navigation, isFocused, paymentId, chargeIds, partText]);

  if (!isLoaded(balance, methods, settings)) {
    return (
      <Screen title={t('Review payment')}>
        <QueryPlaceholder results={[balance, methods, settings]} shapes={['balance', 'heading', 'row']} />
      </Screen>
    );
  }
  const review =
    confirmedReview ??
    buildReview({
      balance: balance.data,
      methods: methods.data,
      paymentSettings: settings.data,
      isPaymentBlocked,
      currency,
      selection: { chargeIds, methodId, partText },
    });
  if (review.unavailableReason) {
    return (
      <Screen
        title={t('Review payment')}
        footer={
          <Button label={t('Back to Pay')} onPress={() => navigation.popTo('Tabs', { screen: 'Pay' })} />
        }
      >
        <EmptyView
          icon="card-outline"
          tone="neutral"
          title={review.unavailableReason}
          message={t('Nothing was charged from this screen.')}
        />
      </Screen>
    );
  }

  const settlementNote =
    review.paymentMethod.kind === 'bank'
      ? t('Bank payments take a few days to clear.')
      : t('Your receipt will be in Documents.');
  const readinessNote = isOffline ? t('You need a connection to pay.') : settlementNote;
  const footer = (
    <>
      <Button
        label={
          review.quote
            ? t('Confirm {{amount}}', { amount: formatMoney(review.quote.totalCents, currency) })
            : t('Enter an amount')
        }
        icon="lock-closed"
        variant="accent"
        isBusy={confirmedReview !== null}
        isDisabled={isOffline || !review.quote}
        onPress={() => payAction.run(review)}
      />
      <Text variant="secondary" isCentered>
        {isSlow ? getSlowPaymentNote() : readinessNote}
      </Text>
      {isSlow && (
        <Button label={t('Leave this screen')} variant="outline" onPress={() => navigation.popToTop()} />
      )}
    </>
  );
  return (
    <Screen title={t('Review payment')} footer={footer}>
      <ReviewDetails
        review={review}
        errorMessage={payAction.errorMessage}
        onChangePartText={(text) => !confirmedReview && setPartText(text)}
        onChangeMethod={() =>
          !confirmedReview && navigation.navigate('PaymentMethods', { chargeIds, partText }, { pop: true })
        }
        onSelectMethod={(nextMethodId) =>
          !confirmedReview && navigation.setParams({ methodId: nextMethodId })
        }
      />
    </Screen>
  );
}
