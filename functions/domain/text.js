// A character is a Unicode code point, as in firestore.rules, so an emoji counts once and is never split.

export const countCharacters = (text) => [...text].length;
export const truncateText = (text, maxLength) => [...text].slice(0, maxLength).join('');
