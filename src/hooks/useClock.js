import { toCalendarDate } from '../../functions/domain/calendarDate';
import { useDevice } from '../context/AppContext';

/** Returns epoch milliseconds, refreshed each minute and on return to the foreground. */
export const useNow = () => useDevice((state) => state.now);

export const useToday = () => useDevice((state) => toCalendarDate(state.now));
