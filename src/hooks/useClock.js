import { use } from 'react';
import { HomeClockContext, useDevice } from '../context/AppContext';

/** Returns epoch milliseconds, refreshed each minute and on return to the foreground. */
export const useNow = () => useDevice((state) => state.now);

/** Returns the clock of the home's property. @returns {import('../utils/homeClock').Clock} */
export const useHomeClock = () => use(HomeClockContext);

/** Returns the calendar date at the property. */
export function useToday() {
  const clock = useHomeClock();
  return useDevice((state) => clock.getDate(state.now));
}
