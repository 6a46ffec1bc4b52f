import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  playTap: () => impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
