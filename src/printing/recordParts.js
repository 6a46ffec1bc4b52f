import { formatFullDate } from '../../functions/domain/calendarDate';
import { renderMarkup } from '../../functions/domain/printing/html';
import { t } from '../../functions/domain/translation';

export const formatInstant = (instant, clock) =>
  `${formatFullDate(clock.getDate(instant))} at ${clock.formatTimeWithZone(instant)}`;

/** Returns null if `missingPhotoCount` is 0. */
export function describeMissingPhotos(missingPhotoCount) {
  if (missingPhotoCount === 0) return null;
  return missingPhotoCount === 1
    ? t('1 photo could not be retrieved.')
    : `${missingPhotoCount} photos could not be retrieved.`;
}

/** `dataUri` is undefined for a photo that could not be retrieved. */
export const renderPhoto = (dataUri) =>
  dataUri
    ? renderMarkup`<img src="${dataUri}" alt="Attached photo">`
    : renderMarkup`<p class="secondary">A photo was attached but could not be retrieved.</p>`;
