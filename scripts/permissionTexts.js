import { t } from '../functions/domain/translation.js';

/** Returns the texts of iOS's permission prompts by Info.plist key. They override the English ones in app.json. */
export function getPermissionTexts() {
  const calendarText = t('Porchlight adds a repair visit to your calendar when you ask it to.');
  return {
    NSCameraUsageDescription: t(
      'Porchlight uses your camera to scan your invite and to photograph repairs and documents.',
    ),
    NSPhotoLibraryUsageDescription: t(
      'Porchlight opens your photos so that you can attach them to a repair or an insurance policy, or choose a screenshot of your invite.',
    ),
    NSPhotoLibraryAddUsageDescription: t(
      'Porchlight saves an image to your photos when you choose Save Image.',
    ),
    NSCalendarsUsageDescription: calendarText,
    NSCalendarsFullAccessUsageDescription: calendarText,
  };
}
