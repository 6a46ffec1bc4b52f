import { useState } from 'react';
import { formatPaymentMethod } from '../../../functions/domain/payments';
import { t } from '../../../functions/domain/translation';
import { Banner, Button, ErrorBanner, Sheet } from '../../components/ui';
import { useApi } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useAutopayTenancyIds } from '../../hooks/useAutopayTenancyIds';
import { useHomeName } from '../../hooks/useHomes';
import { showToast } from '../../services/toasts';

function AutopayWarning({ tenancyId }) {
  const homeName = useHomeName(tenancyId);
  const message = homeName
    ? t('Autopay for {{home}} uses this method. Removing it turns autopay off.', { home: homeName })
    : t('Autopay uses this method. Removing it turns autopay off.');
  return <Banner tone="warning" icon="warning-outline" message={message} />;
}

function RemovalWarnings({ autopayTenancyIds }) {
  if (!autopayTenancyIds) {
    return <Banner icon="time-outline" message={t('Checking whether autopay uses this method…')} />;
  }
  if (autopayTenancyIds.length === 0) {
    return (
      <Banner
        tone="warning"
        icon="warning-outline"
        message={t('You can add it again later. Your receipts stay.')}
      />
    );
  }
  return autopayTenancyIds.map((tenancyId) => <AutopayWarning key={tenancyId} tenancyId={tenancyId} />);
}

function MethodOptions({ method, onClose }) {
  const api = useApi();
  const autopayTenancyIds = useAutopayTenancyIds(method.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const updateAction = useAction(
    async (updateMethod, message) => {
      await updateMethod(method.id);
      onClose();
      showToast(message);
    },
    { isErrorInline: true },
  );

  return (
    <>
      <ErrorBanner message={updateAction.errorMessage} />
      {isConfirming ? (
        <>
          <RemovalWarnings autopayTenancyIds={autopayTenancyIds} />
          <Button
            label={t('Yes, remove it', { context: 'method' })}
            variant="danger"
            isDisabled={!autopayTenancyIds}
            isBusy={updateAction.isPending}
            onPress={() => updateAction.run(api.removePaymentMethod, t('Payment method removed'))}
          />
          <Button label={t('Keep it', { context: 'method' })} variant="outline" onPress={onClose} />
        </>
      ) : (
        <>
          {!method.isDefault && (
            <Button
              label={t('Make default')}
              icon="star-outline"
              isBusy={updateAction.isPending}
              onPress={() => updateAction.run(api.setDefaultPaymentMethod, t('Default method changed'))}
            />
          )}
          <Button
            label={t('Remove')}
            icon="trash-outline"
            variant="outline"
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
    </>
  );
}

export function MethodOptionsSheet({ isOpen, method, onClose }) {
  if (!method) return null;
  return (
    <Sheet isOpen={isOpen} title={formatPaymentMethod(method)} onClose={onClose}>
      <MethodOptions method={method} onClose={onClose} />
    </Sheet>
  );
}
