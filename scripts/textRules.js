// Selectors for ESLint's `no-restricted-syntax`, which keep the tenant's text in the catalogues.

// A capitalized word at the start, two words in a row, or a word that is spaced from an interpolated value.
const PROSE = String.raw`/^\s*[A-Z][a-z’']+([^A-Za-z]|$)|[A-Za-z’]{2}[,.:]? [A-Za-z]+|^ [a-z]{2,}|^[a-z]{2,} $/`;
// In an HTML template: words between two tags.
const MARKUP_PROSE = String.raw`/(^[^<>={}"]*[A-Za-z]{2}[^<>={}"]*<)|(>[^<>{}]*[A-Za-z]{2}[^<>{}]*(<|$))/`;

const TRANSLATION_CALL = 'CallExpression[callee.name="t"]';

const TECHNICAL_TEXT = [
  `${TRANSLATION_CALL} > .arguments:first-child`,
  'NewExpression[callee.name=/Error$|^RegExp$/] *',
  'CallExpression[callee.object.name=/^(logger|console)$/] *',
  'CallExpression[callee.type="Super"] *',
  'CallExpression[callee.property.name=/^(navigate|push|replace|popTo)$/] > Literal[value=/^\\w+$/]:first-child',
  'CallExpression[callee.name="replaceScreen"] > Literal:first-child',
  'Property[key.name=/^(screen|routeName)$/] > .value',
  'JSXAttribute[name.name=/^(d|tabName)$/] *',
  'Property > .key',
  'TaggedTemplateExpression > TemplateLiteral > *',
].join(', ');

const message = 'Pass text that the tenant reads to t(), as one whole sentence.';

export const TEXT_RESTRICTIONS = [
  { selector: 'JSXText[value=/[A-Za-z]/]', message },
  { selector: `Literal[value=${PROSE}]:not(${TECHNICAL_TEXT})`, message },
  { selector: `TemplateElement[value.raw=${PROSE}]:not(${TECHNICAL_TEXT})`, message },
  {
    selector: `TaggedTemplateExpression > TemplateLiteral > TemplateElement[value.raw=${MARKUP_PROSE}]`,
    message,
  },
  {
    selector: `${TRANSLATION_CALL}:not([arguments.0.type="Literal"])`,
    message: 'The first argument of t() must be a string literal, so that the catalogue test finds it.',
  },
  {
    selector: `${TRANSLATION_CALL}:not(:function *)`,
    message:
      'A t() call at module scope keeps the language that was current at import. Call it in a function.',
  },
];
