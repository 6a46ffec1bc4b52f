import { getLanguage, t } from '../translation.js';
import { renderMarkup } from './html.js';

const STYLESHEET = renderMarkup`
  @page { margin: 18mm 16mm; }
  * { box-sizing: border-box; }
  body { margin: 0; color: #0d1b32; background: #fff; font: 14px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  @media screen { body { padding: 24px 20px; } }
  @media print { body { font-size: 10.5pt; } }
  header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: 4px 16px; padding-bottom: 10px; border-bottom: 2px solid #e4b84a; }
  h1 { margin: 0; font-size: 1.8em; }
  h2 { margin: 26px 0 8px; font-size: 1.15em; break-after: avoid; }
  .section { margin-top: 36px; padding-bottom: 6px; border-bottom: 2px solid #e4b84a; font-size: 1.4em; }
  dl { display: grid; grid-template-columns: 1fr 1fr; gap: 12px 24px; margin: 18px 0; break-inside: avoid; }
  dt, th { color: #526077; font-size: .8em; font-weight: 700; letter-spacing: .05em; text-transform: uppercase; }
  dd { margin: 2px 0 0; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 7px 12px 7px 0; border-bottom: 1px solid #e1e5ec; text-align: left; vertical-align: top; }
  th:last-child, td:last-child { padding-right: 0; }
  th { border-bottom-color: #0d1b32; overflow-wrap: normal; }
  tr, figure { break-inside: avoid; }
  .amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .nowrap { white-space: nowrap; }
  .total td { border-top: 1px solid #0d1b32; border-bottom: 0; font-weight: 700; }
  .secondary { color: #526077; }
  .text { margin: 0; white-space: pre-wrap; }
  p.warning { margin: 16px 0 0; padding: 10px 14px; border: 1px solid #a81e1e; border-radius: 6px; color: #a81e1e; background: #fdeaea; }
  figure { display: inline-block; width: 48%; margin: 0 1% 12px 0; vertical-align: top; }
  img { display: block; max-width: 100%; max-height: 70mm; margin: 4px 0; border-radius: 4px; }
  .total { break-before: avoid; }
  .note { margin: 0 0 20px; color: #526077; font-size: .85em; }
`;

/** Each placeholder closes the CSS string, inserts a counter and reopens the string. */
function renderPageFooterRule() {
  const insertCounter = (name) => `" counter(${name}) "`;
  const footer = t('Page {{pageNumber}} of {{pageCount}}', {
    pageNumber: insertCounter('page'),
    pageCount: insertCounter('pages'),
  });
  // Passed as a literal, because a style element does not decode escaped quotes.
  const content = renderMarkup([footer]);
  return renderMarkup`@page { @bottom-center { content: "${content}"; color: #526077; font: 8pt sans-serif; } }`;
}

/** `facts` is a list of `[term, value]` pairs. A pair without a value is omitted. */
export function renderFacts(facts) {
  const factItems = facts
    .filter(([, value]) => value)
    .map(([term, value]) => renderMarkup`<div><dt>${term}</dt><dd><bdi>${value}</bdi></dd></div>`);
  return renderMarkup`<dl>${factItems}</dl>`;
}

/**
 * Renders a complete page that runs no script and loads nothing. `facts` is a list of `[term, value]` pairs.
 * `note` goes above the content, where it cannot be left alone on a last page. `stylesheet` adds the page's own rules.
 */
export function renderPage({ title, subtitle, warning, facts, note, stylesheet, content }) {
  return renderMarkup`<!doctype html><html lang="${getLanguage()}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${STYLESHEET}${renderPageFooterRule()}${stylesheet}</style></head><body>
<header><h1>${title}</h1><span class="secondary">${subtitle}</span></header>
${warning && renderMarkup`<p class="warning">${warning}</p>`}
${renderFacts(facts)}<p class="note">${note}</p>${content}</body></html>`.source;
}

export function listPartyFacts({ tenantName, landlordName, unitLabel, addressLine }) {
  return [
    [t('Tenant'), tenantName],
    [t('Landlord'), landlordName],
    [t('Home', { context: 'dwelling' }), [unitLabel, addressLine].filter(Boolean).join(', ')],
  ];
}
