const MAX_BASE_LENGTH = 60;

/** Turns a title into one safe path segment: no separators, URI syntax, control characters or leading dots. */
export function toFileName(title, extension) {
  const cleanTitle = title
    .replace(/[\u0000-\u001f\\/:*?"<>|%#[\]^{}`]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = [...cleanTitle].slice(0, MAX_BASE_LENGTH).join('').trim() || 'Document';
  return !extension || baseName.toLowerCase().endsWith(`.${extension}`)
    ? baseName
    : `${baseName}.${extension}`;
}
