import { formatFullDate } from '../../functions/domain/calendarDate';
import { renderMarkup } from '../../functions/domain/printing/html';
import { t } from '../../functions/domain/translation';

export const formatInstant = (instant, clock) =>
  t('{{date}} at {{time}}', {
    date: formatFullDate(clock.getDate(instant)),
    time: clock.formatTimeWithZone(instant),
  });

/** Returns null if `missingPhotoCount` is 0. */
export function describeMissingPhotos(missingPhotoCount) {
  if (missingPhotoCount === 0) return null;
  return t('{{count}} photos could not be retrieved.', { count: missingPhotoCount });
}

/** `dataUri` is undefined for a photo that could not be retrieved. */
export const renderPhoto = (dataUri) =>
  dataUri
    ? renderMarkup`<img src="${dataUri}" alt="${t('Attached photo')}">`
    : renderMarkup`<p class="secondary">${t('A photo was attached but could not be retrieved.')}</p>`;
