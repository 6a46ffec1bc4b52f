import { useNavigation } from '@react-navigation/native';
import { getReceiptId } from '../../../functions/domain/payments';
import { Button } from '../../components/ui';

export function ReceiptButton({ paymentId }) {
  const navigation = useNavigation();
  return (
    <Button
      label="View receipt"
      icon="receipt-outline"
      onPress={() => navigation.navigate('DocumentViewer', { documentId: getReceiptId(paymentId) })}
    />
  );
}
