const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** A string matches a whole accessible name, or its first comma-separated part. */
export const toNamePattern = (name) =>
  typeof name === 'string' ? new RegExp(`^${escapePattern(name)}(,|$)`) : name;
