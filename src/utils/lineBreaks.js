/** Replaces spaces with no-break spaces, so that a short name or a date wraps as one unit. */
export const preventLineBreaks = (text) => text.replaceAll(' ', '\u00A0');
