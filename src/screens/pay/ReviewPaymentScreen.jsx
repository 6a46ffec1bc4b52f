import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { formatMoney } from '../../../functions/domain/money';
import { isLoaded, QueryPlaceholder } from '../../components/QueryStates';
import { Button, EmptyView, Screen, Text } from '../../components/ui';
import { useServices, useTenancy, useTenantStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useUnpaidCharges } from '../../hooks/useCharges';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { usePaymentSettings } from '../../hooks/useProperty';
import { buildReview } from '../../utils/paymentReview';
import { ReviewDetails } from './ReviewDetails';

const TITLE = 'Review payment';

const CONFIRM_MESSAGES = {
  'provider-not-configured': 'Paying in the app isn’t available yet. Nothing was charged.',
};

export default function ReviewPaymentScreen({ navigation, route }) {
  const { chargeIds, methodId } = route.params;
  const { haptics } = useServices();
  const { checkout } = useTenantStores();
  const { id: tenancyId, currency } = useTenancy();
  const isOffline = useIsOffline();
  const charges = useUnpaidCharges();
  const methods = usePaymentMethods();
  const settings = usePaymentSettings();
  // Confirming reserves the charges, so the screen holds what was confirmed instead of following them.
  const [confirmedReview, setConfirmedReview] = useState(null);
  const [paymentId, setPaymentId] = useState(null);

  const payAction = useAction(
    async (review) => {
      setConfirmedReview(review);
      haptics.playTap();
      try {
        const input = {
          tenancyId,
          methodId,
          chargeIds: review.items.map((item) => item.chargeId),
          expectedTotalCents: review.totalCents,
        };
        setPaymentId(await checkout.submitPayment(input));
      } catch (error) {
        setConfirmedReview(null);
        throw error;
      }
    },
    { isErrorInline: true, messages: CONFIRM_MESSAGES },
  );

  const isSubmitting = confirmedReview !== null && paymentId === null;
  usePreventRemove(isSubmitting, () => {});
  useEffect(() => {
    if (!paymentId) return;
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabsRoute, { name: 'PaymentResult', params: { paymentId } }] });
  }, [navigation, paymentId]);

  if (!isLoaded(charges, methods, settings)) {
    return (
      <Screen title={TITLE}>
        <QueryPlaceholder results={[charges, methods, settings]} shapes={['balance', 'heading', 'row']} />
      </Screen>
    );
  }
  const review =
    confirmedReview ??
    buildReview({
      charges: charges.data,
      methods: methods.data,
      paymentSettings: settings.data,
      chargeIds,
      methodId,
      currency,
    });
  if (review.unavailableReason) {
    return (
      <Screen
        title={TITLE}
        footer={<Button label="Back to Pay" onPress={() => navigation.popTo('Tabs', { screen: 'Pay' })} />}
      >
        <EmptyView
          icon="card-outline"
          tone="neutral"
          title={review.unavailableReason}
          message="Nothing was charged from this screen."
        />
      </Screen>
    );
  }

  const settlementNote =
    review.paymentMethod.kind === 'bank'
      ? 'Bank payments take a few days to clear.'
      : 'Your receipt will be in Documents.';
  const footer = (
    <>
      <Button
        label={`Confirm ${formatMoney(review.totalCents, currency)}`}
        icon="lock-closed"
        variant="accent"
        isBusy={confirmedReview !== null}
        isDisabled={isOffline}
        onPress={() => payAction.run(review)}
      />
      <Text variant="secondary" isCentered>
        {isOffline ? 'You need a connection to pay.' : settlementNote}
      </Text>
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <ReviewDetails
        key={review.paymentMethod.id}
        review={review}
        errorMessage={payAction.errorMessage}
        onChangeMethod={() =>
          !confirmedReview && navigation.navigate('PaymentMethods', { chargeIds }, { pop: true })
        }
        onSelectMethod={(nextMethodId) =>
          !confirmedReview && navigation.setParams({ methodId: nextMethodId })
        }
      />
    </Screen>
  );
}
