import { t } from '../../functions/domain/translation';
import { useAppStores, useTenancy } from '../context/AppContext';
import { useTenancies } from '../hooks/useHomes';
import { useQuery } from '../hooks/useQuery';
import { getDocumentQuery } from '../services/queries';
import { RadioRow, RowGroup } from './ui';

function HomeRow({ tenancy, ...props }) {
  const unit = useQuery(getDocumentQuery('units', tenancy.unitId)).data;
  const hasEnded = tenancy.status === 'ended';
  return (
    <RadioRow
      icon="home-outline"
      tone={hasEnded ? 'neutral' : 'accent'}
      title={unit?.label ?? t('Your home')}
      subtitle={unit?.addressLine}
      badge={hasEnded ? { label: t('Ended') } : undefined}
      {...props}
    />
  );
}

/** Lists the tenant's homes. Choosing one calls `onChoose`, and opens that home's Home tab. */
export function HomeList({ onChoose }) {
  const { openLink } = useAppStores();
  const selectedId = useTenancy().id;

  function chooseHome(tenancyId) {
    onChoose?.();
    openLink({ tenancyId, path: 'home' });
  }

  return (
    <RowGroup role="radiogroup">
      {useTenancies().data.map((tenancy) => (
        <HomeRow
          key={tenancy.id}
          tenancy={tenancy}
          isSelected={tenancy.id === selectedId}
          onPress={() => chooseHome(tenancy.id)}
        />
      ))}
    </RowGroup>
  );
}
