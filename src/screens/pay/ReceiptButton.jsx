import { useNavigation } from '@react-navigation/native';
import { getReceiptId } from '../../../functions/domain/payments';
import { Button } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { useIsOffline, useQuery } from '../../hooks/useQuery';
import { getReceiptQuery } from '../../services/queries';

/** The server stores a receipt a moment after its payment succeeds. Offline, the viewer says if it has no copy. */
export function ReceiptButton({ paymentId }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const receipts = useQuery(getReceiptQuery(useTenancy().id, paymentId)).data;
  const isPreparing = !receipts?.length && !isOffline;
  return (
    <Button
      label={isPreparing && receipts ? 'Preparing your receipt' : 'View receipt'}
      icon="receipt-outline"
      isBusy={isPreparing}
      onPress={() => navigation.navigate('DocumentViewer', { documentId: getReceiptId(paymentId) })}
    />
  );
}
