import { useState } from 'react';
import { formatPaymentMethod } from '../../../functions/domain/payments';
import { Banner, Button, ErrorBanner, Sheet } from '../../components/ui';
import { useApi } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useAutopay } from '../../hooks/useAutopay';
import { showToast } from '../../services/toasts';

function MethodOptions({ method, onClose }) {
  const api = useApi();
  const isUsedByAutopay = useAutopay().data?.methodId === method.id;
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
            onPress={() => updateAction.run(api.removePaymentMethod, 'Payment method removed')}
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
              onPress={() => updateAction.run(api.setDefaultPaymentMethod, 'Default method changed')}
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
