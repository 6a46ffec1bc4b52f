import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { LIGHT_PALETTE } from '../src/theme/tokens.js';

// Draws the app icons in assets/. Run `node scripts/generateIcons.js` after changing the drawing.

const { night, accent, artLamp, artTrim, onBrand } = LIGHT_PALETTE;

function drawMark({ roof, lamp, door }) {
  return `<path d="M212 452L512 204l300 248" fill="none" stroke="${roof}" stroke-width="56" stroke-linecap="round" stroke-linejoin="round"/>
<rect x="474" y="372" width="76" height="88" rx="24" fill="${lamp}"/><path d="M460 380l52-50 52 50z" fill="${lamp}"/>
<path fill-rule="evenodd" d="M392 812V628a120 120 0 0 1 240 0v184zM586 672a15 15 0 1 0 .1 0z" fill="${door}"/>`;
}

const GLOW = `<radialGradient id="glow"><stop stop-color="${accent}" stop-opacity=".62"/><stop offset="1" stop-color="${accent}" stop-opacity="0"/></radialGradient>
<circle cx="512" cy="430" r="330" fill="url(#glow)"/>`;
const COLOR_MARK = `${GLOW}${drawMark({ roof: onBrand, lamp: artLamp, door: accent })}<rect x="332" y="812" width="360" height="30" rx="15" fill="${artTrim}"/>`;
const WHITE_MARK = drawMark({ roof: onBrand, lamp: onBrand, door: onBrand });

// Android masks an adaptive icon to its central two thirds.
const fitSafeZone = (mark) => `<g transform="translate(184 184) scale(.64)">${mark}</g>`;

function renderIcon(content, size = 1024) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`),
  ).resize(size);
}

const ICONS = {
  'icon.png': renderIcon(COLOR_MARK).flatten({ background: night }),
  'adaptive-icon.png': renderIcon(fitSafeZone(COLOR_MARK)),
  'monochrome-icon.png': renderIcon(fitSafeZone(WHITE_MARK)),
  'notification-icon.png': renderIcon(WHITE_MARK, 96),
};

for (const [fileName, icon] of Object.entries(ICONS)) {
  await icon.png().toFile(fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url)));
}
