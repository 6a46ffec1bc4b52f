import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatMoney } from '../../../functions/domain/money';
import { DetailRow } from '../../components/DetailRow';
import { Button, Column, FadeIn, Icon, RowGroup, Screen, Text } from '../../components/ui';
import { useServices, useTenantStores } from '../../context/AppContext';
import { useColors } from '../../context/AppearanceContext';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHomeRecord } from '../../hooks/useHomeRecord';
import { useMarkRead } from '../../hooks/useUnread';
import { RADII, SPACING } from '../../theme/tokens';
import { PaymentBreakdown } from './PaymentBreakdown';
import { PaymentFacts } from './PaymentFacts';
import { ReceiptButton } from './ReceiptButton';

const RESULTS = {
  succeeded: {
    icon: 'checkmark',
    tone: 'success',
    title: 'Payment received',
    message: 'Thank you. Your receipt is saved in Documents.',
  },
  processing: {
    icon: 'time-outline',
    tone: 'info',
    title: 'Payment on its way',
    message:
      'Bank payments take a few days to clear. We’ll tell you when it does, and this amount can’t be paid twice in the meantime.',
  },
  failed: {
    icon: 'close',
    tone: 'danger',
    title: 'Payment didn’t go through',
    message: 'Your charges are still open.',
  },
  refunded: {
    icon: 'arrow-undo-outline',
    tone: 'warning',
    title: 'Payment refunded',
    message: 'Your charges are open again.',
  },
  'not-started': {
    icon: 'close',
    tone: 'neutral',
    title: 'Nothing was charged',
    message: 'The connection dropped before your payment started. It’s safe to pay again.',
  },
  unknown: {
    icon: 'hourglass-outline',
    tone: 'warning',
    title: 'Checking your payment',
    message:
      'We lost the connection before we heard back. Please don’t pay again: we’ll check as soon as we can, and you’ll never be charged twice.',
  },
};

function ResultMark({ icon, tone }) {
  const { fill, text } = useColors().tones[tone];
  return (
    <FadeIn fromScale={0.4} style={{ padding: SPACING.lg, borderRadius: RADII.pill, backgroundColor: fill }}>
      <View style={{ padding: SPACING.lg, borderRadius: RADII.pill, backgroundColor: text }}>
        <Icon name={icon} size={44} color="page" />
      </View>
    </FadeIn>
  );
}

export default function PaymentResultScreen({ navigation, route }) {
  const { paymentId, chargeIds, partText } = route.params;
  const { haptics } = useServices();
  const { checkout } = useTenantStores();
  const payment = useHomeRecord('payments', paymentId).data;
  const outcome = useStore(checkout, ({ checkouts }) => checkouts[paymentId]?.outcome);
  const status = [payment?.status, outcome].find((candidate) => candidate in RESULTS) ?? 'unknown';
  const { icon, tone, title, message } = RESULTS[status];
  const checkAction = useAction(() => checkout.checkPayment(paymentId));
  useAnnouncement(title);
  useMarkRead(({ path }) => path === `payments/${paymentId}`);
  useEffect(() => {
    if (status === 'succeeded') haptics.playSuccess();
  }, [status, haptics]);

  const footer = (
    <>
      {payment?.status === 'succeeded' && <ReceiptButton payment={payment} />}
      {status === 'failed' && payment && (
        <Button
          label="Try another method"
          onPress={() =>
            navigation.replace('PaymentMethods', { chargeIds: chargeIds ?? payment.chargeIds, partText })
          }
        />
      )}
      {status === 'unknown' && (
        <Button label="Check again" icon="refresh" isBusy={checkAction.isPending} onPress={checkAction.run} />
      )}
      <Button label="Done" variant="outline" onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen title="Payment" footer={footer}>
      <Column style={{ alignItems: 'center', paddingVertical: SPACING.xl }}>
        <ResultMark key={status} icon={icon} tone={tone} />
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {[payment?.failureReason, message].filter(Boolean).join(' ')}
        </Text>
      </Column>
      {payment && (
        <>
          <PaymentBreakdown {...payment} />
          {payment.remainingCents > 0 && ['succeeded', 'processing'].includes(status) && (
            <RowGroup>
              <DetailRow
                term="Left after this payment"
                value={formatMoney(payment.remainingCents, payment.currency)}
              />
            </RowGroup>
          )}
          <PaymentFacts payment={payment} />
        </>
      )}
    </Screen>
  );
}
