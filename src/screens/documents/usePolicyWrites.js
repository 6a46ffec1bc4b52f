import { useApi, useServices, useTenancy, useTenantStores } from '../../context/AppContext';
import { createPolicyWrites } from '../../services/policyWrites';

export function usePolicyWrites() {
  const { readHistory } = useServices();
  const { uid, userFiles } = useTenantStores();
  return createPolicyWrites({ api: useApi(), readHistory, userFiles, uid, tenancyId: useTenancy().id });
}
