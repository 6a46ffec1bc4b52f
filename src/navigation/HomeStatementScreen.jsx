import { useEffect } from 'react';
import { TenancyContext } from '../context/AppContext';
import { useTenancies } from '../hooks/useHomes';
import RentStatementScreen from '../screens/documents/RentStatementScreen';
import { HomeClockProvider } from './HomeClockProvider';
import { HomeNameScope } from './HomeNameScope';

/** Shows the rent statement of `params.tenancyId` without selecting that home, so Back returns to the caller. */
export default function HomeStatementScreen({ route: { params }, navigation }) {
  const tenancy = useTenancies().data.find(({ id }) => id === params.tenancyId);
  useEffect(() => {
    if (!tenancy) navigation.goBack();
  }, [tenancy, navigation]);
  if (!tenancy) return null;
  return (
    <TenancyContext value={tenancy}>
      <HomeClockProvider>
        <HomeNameScope>
          <RentStatementScreen />
        </HomeNameScope>
      </HomeClockProvider>
    </TenancyContext>
  );
}
