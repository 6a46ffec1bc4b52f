import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { HomeClockContext, useTenantStores } from '../context/AppContext';
import { useProperty } from '../hooks/useProperty';
import { createClock } from '../utils/homeClock';

/** Provides the property's clock. Until the zone's offsets have been fetched once, that is the phone's. */
export function HomeClockProvider({ children }) {
  const { timeZones } = useTenantStores();
  const timeZone = useProperty().data?.timeZone;
  const periods = useStore(timeZones, ({ zones }) => zones[timeZone]?.periods);
  const clock = useMemo(() => createClock(periods), [periods]);

  useEffect(() => {
    if (timeZone) timeZones.requestZone(timeZone);
  }, [timeZones, timeZone]);

  return <HomeClockContext value={clock}>{children}</HomeClockContext>;
}
