import mime from 'mime';
import { truncateText } from '../../functions/domain/text';
import { t } from '../../functions/domain/translation';

const MAX_BASE_LENGTH = 60;

/** Returns null for an unknown type. `application/octet-stream` is one, although its registered extension is `bin`. */
export const getFileExtension = (mimeType) =>
  !mimeType || mimeType === 'application/octet-stream' ? null : mime.getExtension(mimeType);

/** Turns a title into one safe path segment: no separators, URI syntax, control characters or leading dots. */
export function toFileName(title, extension) {
  const cleanTitle = title
    .replace(/[\u0000-\u001f\\/:*?"<>|%#[\]^{}`]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = truncateText(cleanTitle, MAX_BASE_LENGTH).trim() || t('Document');
  return !extension || baseName.toLowerCase().endsWith(`.${extension}`)
    ? baseName
    : `${baseName}.${extension}`;
}
