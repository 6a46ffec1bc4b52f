import { t } from '../../../functions/domain/translation';
import { LeaseDocumentRow } from '../../components/LeaseRows';
import { StaleBanner } from '../../components/QueryStates';
import { ListRow, RowGroup, Screen } from '../../components/ui';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useToday } from '../../hooks/useClock';
import { useTenancies } from '../../hooks/useHomes';
import { useLeaseDocument } from '../../hooks/useLeaseDocument';
import { useUnit } from '../../hooks/useProperty';
import { useMarkRead } from '../../hooks/useUnread';
import { describeLeaseTerm, listLeaseTerms } from '../../utils/leasePresentation';
import { ReportRows } from '../reports/editor/ReportRows';
import { LeaseCard } from './LeaseCard';

export default function LeaseScreen() {
  const { retryPendingOperations } = useTenantStores();
  const tenancy = useTenancy();
  const tenancies = useTenancies();
  const today = useToday();
  const unit = useUnit().data;
  const document = useLeaseDocument();
  const terms = listLeaseTerms(tenancy, today);
  useMarkRead(({ path }) => path === 'lease');

  return (
    <Screen title={t('Your lease')} onRefresh={retryPendingOperations}>
      <StaleBanner result={tenancies} />
      <LeaseCard
        caption={[unit?.label, unit?.addressLine].filter(Boolean).join(' · ')}
        {...describeLeaseTerm(tenancy, today)}
      />
      {terms.length > 0 && (
        <RowGroup>
          {terms.map((term) => (
            <ListRow key={term.title} {...term} />
          ))}
        </RowGroup>
      )}
      {document && (
        <RowGroup>
          <LeaseDocumentRow document={document} />
        </RowGroup>
      )}
      <ReportRows />
    </Screen>
  );
}
