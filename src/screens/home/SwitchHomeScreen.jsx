import { useEffect } from 'react';
import { useAppStores } from '../../context/AppContext';

/**
 * Selects another home and opens `route` there. A link reaches it by resetting the stack, so a screen with
 * unsaved work or a payment in flight can stop the switch, as it stops Back.
 */
export default function SwitchHomeScreen({ route: { params } }) {
  const { session, openLink } = useAppStores();
  useEffect(() => {
    session.selectTenancy(params.tenancyId);
    openLink(params);
  }, [session, openLink, params]);
  return null;
}
