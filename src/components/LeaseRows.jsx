import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { t } from '../../functions/domain/translation';
import { useTenancy, useTenantStores } from '../context/AppContext';
import { useToday } from '../hooks/useClock';
import { describeLeaseDocument } from '../utils/documentPresentation';
import { getDownloadKey } from '../utils/downloadKey';
import { summarizeLease } from '../utils/leasePresentation';
import { ListRow } from './ui';

export function LeaseRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="key-outline"
      title={t('Your lease')}
      subtitle={summarizeLease(useTenancy(), useToday())}
      onPress={() => navigation.navigate('Lease')}
    />
  );
}

export function LeaseDocumentRow({ document }) {
  const navigation = useNavigation();
  const { leaseFiles } = useTenantStores();
  const isSaved = useStore(leaseFiles, ({ savedKeys }) => savedKeys.includes(getDownloadKey(document)));
  return (
    <ListRow
      title={document.title}
      {...describeLeaseDocument(document, isSaved)}
      onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
    />
  );
}
