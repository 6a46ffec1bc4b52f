import { useNavigation } from '@react-navigation/native';
import { getReceiptId } from '../../../functions/domain/payments';
import { t } from '../../../functions/domain/translation';
import { Button } from '../../components/ui';
import { LIST_PAGE_SIZE } from '../../config/constants';
import { useTenancy } from '../../context/AppContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useQuery } from '../../hooks/useQuery';
import { getDocumentsQuery } from '../../services/queries';

/**
 * The server stores a receipt a moment after its payment succeeds. The newest documents are always watched,
 * so a receipt that belongs among them and is absent is still being prepared.
 */
export function ReceiptButton({ payment }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const documents = useQuery(getDocumentsQuery(useTenancy().id)).data ?? [];
  const documentId = getReceiptId(payment.id);
  const isRecent = documents.length < LIST_PAGE_SIZE || payment.paidAt > documents.at(-1).createdAt;
  const isPreparing = !isOffline && isRecent && !documents.some(({ id }) => id === documentId);
  return (
    <Button
      label={isPreparing ? t('Preparing your receipt') : t('View receipt')}
      icon="receipt-outline"
      isBusy={isPreparing}
      onPress={() => navigation.navigate('DocumentViewer', { documentId })}
    />
  );
}
