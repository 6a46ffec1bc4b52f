import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { formatMoney, parseMoney } from '../../../functions/domain/money';
import { quotePayment } from '../../../functions/domain/paymentQuote';
import { LIMITS } from '../../../functions/domain/schemas';
import { t } from '../../../functions/domain/translation';
import { isLoaded, QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import {
  Banner,
  EmptyView,
  ErrorBanner,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Screen,
  SectionHeading,
  Skeleton,
} from '../../components/ui';
import { useApi, useServices, useTenancy } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useBalance } from '../../hooks/useBalance';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { usePaymentSettings } from '../../hooks/useProperty';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { showToast } from '../../services/toasts';
import { SPACING } from '../../theme/tokens';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import {
  describeSurcharge,
  describeSurchargeRate,
  formatMethodName,
  getMethodIcon,
  getMethodTypeLabel,
} from '../../utils/paymentPresentation';
import { MethodNotes } from './MethodNotes';
import { MethodOptionsSheet } from './MethodOptionsSheet';

const getAddMessages = () => ({
  'provider-not-configured': t('Paying in the app isn’t available yet. Ask your landlord how to pay.'),
});

/** With a `quote` the row chooses the method for a payment; without one it opens the method's options. */
function MethodRow({ method, quote, onChoose, onOpenOptions }) {
  const { currency } = useTenancy();
  const title = formatMethodName(method);
  const content = {
    icon: getMethodIcon(method),
    title,
    badge: method.isDefault ? { label: t('Default'), tone: 'accent' } : undefined,
  };
  const subtitle = quote
    ? `${formatMoney(quote.totalCents, currency)} · ${describeSurcharge(quote.surchargeCents, currency)}`
    : getMethodTypeLabel(method);
  return (
    <View>
      <Row gap="xs" style={{ paddingRight: SPACING.xs }}>
        <ListRow
          {...content}
          role="button"
          subtitle={subtitle}
          onPress={quote ? onChoose : onOpenOptions}
          style={{ flex: 1, paddingRight: 0 }}
        />
        <IconButton
          icon="ellipsis-vertical"
          size={20}
          label={t('Options for {{method}}', { method: title })}
          onPress={onOpenOptions}
        />
      </Row>
      <MethodNotes method={method} />
    </View>
  );
}

export default function PaymentMethodsScreen({ route }) {
  const { chargeIds, partText } = route.params ?? {};
  const { paymentGateway } = useServices();
  const api = useApi();
  const { currency } = useTenancy();
  const { openScreen } = useScreenNavigation();
  const isOffline = useIsOffline();
  const methods = usePaymentMethods();
  const balance = useBalance();
  const settings = usePaymentSettings();
  const [options, setOptions] = useState({ isOpen: false });

  const openReview = (methodId) =>
    openScreen('ReviewPayment', { chargeIds, methodId, partText }, { pop: true });

  // Review reads the method from its listener, which can deliver it after the callable has answered.
  const [addedMethodId, setAddedMethodId] = useState(null);
  const listedMethodId = methods.data?.find(({ id }) => id === addedMethodId)?.id;
  const reviewAddedMethod = useEffectEvent(openReview);
  useEffect(() => {
    if (listedMethodId) reviewAddedMethod(listedMethodId);
  }, [listedMethodId]);

  const addAction = useAction(
    async (openProviderSheet) => {
      setAddedMethodId(null);
      const result = await openProviderSheet();
      if (!result) return;
      const { methodId } = await api.addPaymentMethod(result.providerRef);
      if (chargeIds) setAddedMethodId(methodId);
      else showToast(t('Payment method added'));
    },
    { isErrorInline: true, messages: getAddMessages() },
  );

  if (!isLoaded(methods, balance, settings)) {
    return (
      <Screen title={t('Payment method')}>
        <QueryPlaceholder results={[methods, balance, settings]} />
      </Screen>
    );
  }

  const paymentSettings = settings.data;
  const partCents = parseMoney(partText ?? '', currency) || null;
  const getQuote = (paymentMethod) =>
    chargeIds &&
    paymentSettings &&
    quotePayment({ balance: balance.data, chargeIds, partCents, paymentMethod, paymentSettings });
  const surchargeRate = paymentSettings && describeSurchargeRate(paymentSettings, currency);
  const sortedMethods = [...methods.data].sort((left, right) => left.createdAt - right.createdAt);
  const isAtLimit = sortedMethods.length >= LIMITS.paymentMethodCount;

  return (
    <Screen title={t('Payment method')}>
      <StaleBanner result={methods} />
      {sortedMethods.length === 0 ? (
        <EmptyView
          icon="wallet-outline"
          title={t('No payment method yet')}
          message={t('Add a bank account or a card. Paying by bank is always free.')}
        />
      ) : (
        <>
          <SectionHeading title={chargeIds ? t('Choose how to pay') : t('Saved', { context: 'methods' })} />
          <RowGroup>
            {sortedMethods.map((method) => (
              <MethodRow
                key={method.id}
                method={method}
                quote={getQuote(method)}
                onChoose={() => openReview(method.id)}
                onOpenOptions={() => setOptions({ isOpen: true, method })}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeading title={isOffline ? t('Connect to add a method') : t('Add a method')} />
      {isAtLimit ? (
        <Banner message={ERROR_MESSAGES['too-many-methods']()} />
      ) : (
        <ErrorBanner message={addAction.errorMessage} />
      )}
      {addAction.isPending ? (
        <Skeleton shapes={['row', 'row']} />
      ) : (
        <RowGroup>
          <ListRow
            icon="business-outline"
            tone="success"
            title={t('Add a bank account')}
            subtitle={t('No surcharge. Clears in a few days.')}
            isDisabled={isOffline || isAtLimit}
            onPress={() => addAction.run(paymentGateway.linkBank)}
          />
          <ListRow
            icon="card-outline"
            tone="info"
            title={t('Add a card')}
            subtitle={
              surchargeRate
                ? t('Credit cards cost {{rate}} extra. Debit cards are free.', { rate: surchargeRate })
                : t('No surcharge. Clears at once.')
            }
            isDisabled={isOffline || isAtLimit}
            onPress={() => addAction.run(paymentGateway.addCard)}
          />
        </RowGroup>
      )}
      <MethodOptionsSheet {...options} onClose={() => setOptions({ ...options, isOpen: false })} />
    </Screen>
  );
}
