import { CATALOGUES } from '../../functions/domain/translation.js';

// A dialog, a toast and a field's error keep the text that they were given when they appeared.
const RETAINED_TEXT_SELECTOR = '[role="alertdialog"], [data-testid="toast-text"], [data-testid="field-note"]';

/** Runs in the page. Replaces each retained text with its entry in `messages`, and returns the undo function. */
function translateRetainedTexts({ selector, messages }) {
  const entries = Object.entries(messages).map(([key, translation]) => {
    const escapedText = key.replace(/_\w+$/, '').replace(/[.*+?^$()|[\]\\]/g, '\\$&');
    const pattern = escapedText.replace(/\{\{(\w+)\}\}/g, (match, name, index) =>
      escapedText.indexOf(match) === index ? `(?<${name}>.+?)` : '.+?',
    );
    const literalLength = escapedText.replace(/\{\{\w+\}\}/g, '').length;
    return { pattern: new RegExp(`^${pattern}$`), translation, literalLength };
  });
  // The most specific key wins, and a key that is only a placeholder would match any text.
  const rankedEntries = entries
    .filter(({ literalLength }) => literalLength > 0)
    .sort((left, right) => right.literalLength - left.literalLength);

  const originalTexts = new Map();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const entry =
      node.parentElement.closest(selector) && rankedEntries.find(({ pattern }) => pattern.test(node.data));
    if (!entry) continue;
    const { groups } = entry.pattern.exec(node.data);
    const text = entry.translation.replace(/\{\{(\w+)\}\}/g, (match, name) => groups[name]);
    originalTexts.set(node, { originalText: node.data, text });
    node.data = text;
  }
  return () => {
    for (const [node, { originalText, text }] of originalTexts) {
      if (node.data === text) node.data = originalText;
    }
  };
}

/** Changes the browser's language, which the preview follows without losing a screen's state. */
export function setBrowserLanguage(page, language) {
  return page.evaluate((languageCode) => {
    Object.defineProperty(navigator, 'languages', { value: [languageCode], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, language);
}

/** Resolves to the function that restores the English texts. */
export async function showRetainedTextsIn(page, language) {
  const undoHandle = await page.evaluateHandle(translateRetainedTexts, {
    selector: RETAINED_TEXT_SELECTOR,
    messages: CATALOGUES[language].messages,
  });
  return () => undoHandle.evaluate((undoTranslation) => undoTranslation());
}
