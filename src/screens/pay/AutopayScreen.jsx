import { t } from '../../../functions/domain/translation';
import { isLoaded, QueryPlaceholder } from '../../components/QueryStates';
import { Button, EmptyView, Screen } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { useAutopay } from '../../hooks/useAutopay';
import { useBalance } from '../../hooks/useBalance';
import { useInvalidData } from '../../hooks/useInvalidData';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { usePaymentSettings } from '../../hooks/useProperty';
import { useMarkRead } from '../../hooks/useUnread';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { getInvalidDataTitle } from '../../utils/invalidDataMessages';
import { AutopayForm } from './autopay/AutopayForm';

function findUnavailableReason({ tenancy, isPaymentBlocked, paymentSettings }) {
  if (tenancy.status !== 'active') return t('This tenancy has ended');
  if (isPaymentBlocked) return getInvalidDataTitle();
  return paymentSettings?.onlineEnabled ? null : ERROR_MESSAGES['online-payments-off']();
}

export default function AutopayScreen({ navigation, route }) {
  const tenancy = useTenancy();
  const autopay = useAutopay();
  const methods = usePaymentMethods();
  const paymentSettings = usePaymentSettings();
  const balance = useBalance();
  const results = [autopay, methods, paymentSettings, balance];
  const { isPaymentBlocked } = useInvalidData();
  useMarkRead(({ path }) => path === 'autopay');

  if (!isLoaded(...results)) {
    return (
      <Screen title={t('Autopay')}>
        <QueryPlaceholder results={results} shapes={['row', 'balance', 'heading', 'row']} />
      </Screen>
    );
  }
  const reason = findUnavailableReason({ tenancy, isPaymentBlocked, paymentSettings: paymentSettings.data });
  if (reason && !autopay.data?.enabled) {
    return (
      <Screen title={t('Autopay')}>
        <EmptyView icon="repeat" tone="neutral" title={t('Autopay is off')} message={`${reason}.`} />
      </Screen>
    );
  }
  if (methods.data.length === 0) {
    return (
      <Screen
        title={t('Autopay')}
        footer={
          <Button
            label={t('Add a payment method')}
            icon="add"
            onPress={() => navigation.navigate('PaymentMethods')}
          />
        }
      >
        <EmptyView
          icon="repeat"
          title={t('Autopay is off')}
          message={t('Autopay needs a bank account or a card. Add one and never miss a due date.')}
        />
      </Screen>
    );
  }
  return <AutopayForm result={autopay} methods={methods.data} initialSetting={route.params?.setting} />;
}
