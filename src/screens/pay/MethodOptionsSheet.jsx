import { useState } from 'react';
import { formatPaymentMethod } from '../../../functions/domain/payments';
import { Banner, Button, ErrorBanner, Sheet, showToast } from '../../components/ui';
import { useTenantStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useAutopay } from '../../hooks/useHomeRecords';

function MethodOptions({ method, onClose }) {
  const { callFunction } = useTenantStores();
  const isUsedByAutopay = useAutopay().data?.methodId === method.id;
  const [isConfirming, setIsConfirming] = useState(false);
  const updateAction = useAction(
    async (functionName, message) => {
      await callFunction(functionName, { methodId: method.id });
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
          <Banner
            tone="warning"
            icon="warning-outline"
            message={
              isUsedByAutopay
                ? 'Autopay uses this method. Removing it turns autopay off.'
                : 'You can add it again later. Your receipts stay.'
            }
          />
          <Button
            label="Yes, remove it"
            variant="danger"
            isBusy={updateAction.isPending}
            onPress={() => updateAction.run('removePaymentMethod', 'Payment method removed')}
          />
          <Button label="Keep it" variant="outline" onPress={onClose} />
        </>
      ) : (
        <>
          {!method.isDefault && (
            <Button
              label="Make default"
              icon="star-outline"
              isBusy={updateAction.isPending}
              onPress={() => updateAction.run('setDefaultPaymentMethod', 'Default method changed')}
            />
          )}
          <Button
            label="Remove"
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
