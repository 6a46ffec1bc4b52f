import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../../functions/domain/translation';
import { DetailRow } from '../../components/DetailRow';
import { Button, Column, FadeIn, Icon, RowGroup, Screen, Text } from '../../components/ui';
import { useServices, useTenantStores } from '../../context/AppContext';
import { useColors } from '../../context/AppearanceContext';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHomeRecord } from '../../hooks/useHomeRecord';
import { useMarkResultSeen } from '../../hooks/useMarkResultSeen';
import { useMarkRead } from '../../hooks/useUnread';
import { isUnresolved } from '../../stores/checkoutStore';
import { RADII, SPACING } from '../../theme/tokens';
import { describeCheckoutResult } from '../../utils/checkoutPresentation';
import { PaymentBreakdown } from './PaymentBreakdown';
import { PaymentFacts } from './PaymentFacts';
import { ReceiptButton } from './ReceiptButton';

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
  const trackedCheckout = useStore(checkout, ({ checkouts }) => checkouts[paymentId]);
  const { status, icon, tone, title, message } = describeCheckoutResult(payment, trackedCheckout);
  const checkAction = useAction(() => checkout.checkPayment(paymentId));
  useAnnouncement(title);
  useMarkResultSeen(paymentId, !isUnresolved(status));
  useMarkRead(({ path }) => path === `payments/${paymentId}`);
  useEffect(() => {
    if (status === 'succeeded') haptics.playSuccess();
  }, [status, haptics]);

  const footer = (
    <>
      {payment?.status === 'succeeded' && <ReceiptButton payment={payment} />}
      {status === 'failed' && payment && (
        <Button
          label={t('Try another method')}
          onPress={() =>
            navigation.replace('PaymentMethods', { chargeIds: chargeIds ?? payment.chargeIds, partText })
          }
        />
      )}
      {status === 'unknown' && (
        <Button
          label={t('Check again')}
          icon="refresh"
          isBusy={checkAction.isPending}
          onPress={checkAction.run}
        />
      )}
      <Button label={t('Done')} variant="outline" onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen title={t('Payment')} footer={footer}>
      <Column style={{ alignItems: 'center', paddingVertical: SPACING.xl }}>
        <ResultMark key={status} icon={icon} tone={tone} />
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
      {payment && (
        <>
          <PaymentBreakdown {...payment} />
          {payment.remainingCents > 0 && ['succeeded', 'processing'].includes(status) && (
            <RowGroup>
              <DetailRow
                term={t('Left after this payment')}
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
