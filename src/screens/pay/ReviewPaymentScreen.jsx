import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { calculateQuote, isChargePayable, listPaymentItems } from '../../../functions/domain/charges';
import { formatMoney } from '../../../functions/domain/money';
import { formatPaymentMethod } from '../../../functions/domain/payments';
import { isLoaded, QueryPlaceholder } from '../../components/QueryStates';
import {
  Banner,
  Button,
  EmptyView,
  ErrorBanner,
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
  Text,
} from '../../components/ui';
import { useServices, useTenancy, useTenantStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useParties, usePaymentMethods, usePaymentSettings, useUnpaidCharges } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useQuery';
import { getErrorMessage } from '../../utils/errorMessages';
import { describeSurchargeRate, getMethodIcon, getMethodTypeLabel } from '../../utils/paymentPresentation';
import { AmountHeading, PaymentBreakdown } from './PaymentBreakdown';

const TITLE = 'Review payment';

const CONFIRM_MESSAGES = {
  'provider-not-configured': 'Paying in the app isn’t available yet. Nothing was charged.',
};

/** Returns what Review shows, or `{ obstacle }` if this payment can no longer be made. */
function buildReview({ charges, methods, paymentSettings, chargeIds, methodId, currency }) {
  if (!paymentSettings?.onlineEnabled) return { obstacle: getErrorMessage({ code: 'online-payments-off' }) };
  const selectedCharges = charges.filter(
    (charge) => chargeIds.includes(charge.id) && isChargePayable(charge),
  );
  if (selectedCharges.length === 0) return { obstacle: 'These charges are already paid or being paid' };
  const paymentMethod = methods.find(({ id }) => id === methodId);
  if (!paymentMethod) return { obstacle: 'That payment method isn’t available' };
  return {
    ...calculateQuote({ charges: selectedCharges, paymentMethod, paymentSettings }),
    items: listPaymentItems(selectedCharges),
    surchargeRate: describeSurchargeRate(paymentSettings, currency),
    currency,
    paymentMethod,
    bankAccount: methods.find(({ kind }) => kind === 'bank'),
  };
}

function ReviewDetails({ review, errorMessage, onChangeMethod, onSelectMethod }) {
  const { totalCents, surchargeCents, currency, paymentMethod, bankAccount } = review;
  const { landlordName } = useParties();
  const [firstTotalCents] = useState(totalCents);
  const changeMessage =
    totalCents !== firstTotalCents &&
    `The total changed from ${formatMoney(firstTotalCents, currency)}. Check it before you confirm.`;
  return (
    <>
      <ErrorBanner message={errorMessage || changeMessage} />
      <AmountHeading
        caption={`Total to ${landlordName || 'your landlord'}`}
        amount={formatMoney(totalCents, currency)}
      />
      <PaymentBreakdown {...review} />
      <SectionHeading title="Paying with" />
      <RowGroup>
        <ListRow
          icon={getMethodIcon(paymentMethod)}
          title={formatPaymentMethod(paymentMethod)}
          subtitle={getMethodTypeLabel(paymentMethod)}
          trailing={
            <Button
              label="Change"
              aria-label="Change payment method"
              variant="plain"
              onPress={onChangeMethod}
            />
          }
        />
      </RowGroup>
      {surchargeCents > 0 && (
        <Banner
          tone="success"
          icon="business-outline"
          title={`Save ${formatMoney(surchargeCents, currency)} by paying from your bank`}
          actionLabel={bankAccount ? `Use ${formatPaymentMethod(bankAccount)}` : 'Add a bank account'}
          onPress={bankAccount ? () => onSelectMethod(bankAccount.id) : onChangeMethod}
        />
      )}
    </>
  );
}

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

  const pay = useAction(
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
  if (review.obstacle) {
    return (
      <Screen
        title={TITLE}
        footer={<Button label="Back to Pay" onPress={() => navigation.popTo('Tabs', { screen: 'Pay' })} />}
      >
        <EmptyView
          icon="card-outline"
          tone="neutral"
          title={review.obstacle}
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
        onPress={() => pay.run(review)}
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
        errorMessage={pay.errorMessage}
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
