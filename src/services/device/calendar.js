import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { AppError } from '../../../functions/domain/errors';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export const calendar = {
  /** Opens the system's prefilled event form, which needs a permission only on iOS 16. */
  async addEvent(event) {
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) throw new AppError('calendar-denied', 'Calendar permission is denied');
    }
    try {
      await createEventInCalendarAsync(event);
    } catch (error) {
      throw /No Activity found/.test(error.message)
        ? new AppError('calendar-unavailable', error.message)
        : error;
    }
  },
};
