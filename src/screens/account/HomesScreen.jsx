import { Button, RadioRow, RowGroup, Screen, Text } from '../../components/ui';
import { useAppStores, useTenancy, useTenantStores } from '../../context/AppContext';
import { useQuery } from '../../hooks/useQuery';
import { getDocumentQuery, getTenanciesQuery } from '../../services/queries';

const compareActiveThenNewest = (left, right) =>
  left.status.localeCompare(right.status) || (right.startDate ?? '').localeCompare(left.startDate ?? '');

function HomeRow({ tenancy, ...props }) {
  const unit = useQuery(getDocumentQuery('units', tenancy.unitId)).data;
  const hasEnded = tenancy.status === 'ended';
  return (
    <RadioRow
      icon="home-outline"
      tone={hasEnded ? 'neutral' : 'accent'}
      title={unit?.label ?? 'Your home'}
      subtitle={unit?.addressLine}
      badge={hasEnded ? { label: 'Ended' } : undefined}
      {...props}
    />
  );
}

export default function HomesScreen({ navigation }) {
  const { session } = useAppStores();
  const activeTenancy = useTenancy();
  const tenancies = useQuery(getTenanciesQuery(useTenantStores().uid)).data;

  function switchHome(tenancyId) {
    session.selectTenancy(tenancyId);
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <Screen
      title="Your homes"
      footer={
        <Button label="Join another home" icon="add" onPress={() => navigation.navigate('ScanInvite')} />
      }
    >
      <RowGroup role="radiogroup">
        {[...tenancies].sort(compareActiveThenNewest).map((tenancy) => (
          <HomeRow
            key={tenancy.id}
            tenancy={tenancy}
            isSelected={tenancy.id === activeTenancy.id}
            onPress={() => switchHome(tenancy.id)}
          />
        ))}
      </RowGroup>
      <Text variant="secondary">
        Moving? Join your new home with its invite. The receipts, documents and repairs from your old one stay
        here.
      </Text>
    </Screen>
  );
}
