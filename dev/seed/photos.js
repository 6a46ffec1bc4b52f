import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getMediaPrefix } from '../../functions/domain/media.js';

// Drawings of what the seeded requests and reports describe.

const DEFINITIONS = `<defs>
<linearGradient id="pipe"><stop stop-color="#8b939b"/><stop offset=".35" stop-color="#f4f6f8"/><stop offset="1" stop-color="#6d757d"/></linearGradient>
<linearGradient id="wood" x2="0" y2="1"><stop stop-color="#5d4630"/><stop offset="1" stop-color="#b08d63"/></linearGradient>
<linearGradient id="enamel"><stop stop-color="#c9c6bd"/><stop offset=".4" stop-color="#fbfaf6"/><stop offset="1" stop-color="#b3b0a7"/></linearGradient>
<radialGradient id="shade" r=".75"><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".5"/></radialGradient>
<filter id="blur"><feGaussianBlur stdDeviation="9"/></filter></defs>`;

const repeatDrawing = (count, drawItem) =>
  Array.from({ length: count }, (value, index) => drawItem(index)).join('');
const drawDrop = (x, y, scale) =>
  `<path transform="translate(${x} ${y}) scale(${scale})" d="M0-22C10-6 14 0 14 8a14 14 0 0 1-28 0c0-8 4-14 14-30z" fill="#9fd4f5" stroke="#fff" stroke-width="2"/>`;

const TILED_FLOOR = `<rect width="800" height="600" fill="#8f8a80"/>
${repeatDrawing(12, (index) => `<rect x="${(index % 4) * 200 + 4}" y="${Math.floor(index / 4) * 200 + 4}" width="192" height="192" rx="4" fill="${index % 3 ? '#ddd6c8' : '#d3cbbb'}"/>`)}`;

const DRAWINGS = {
  tiledFloor: TILED_FLOOR,
  crackedTile: `${TILED_FLOOR}<path d="M404 250l48 26 22 38 54 10 30 44 38 16M474 314l-16 44 12 38M528 324l26-52 42-22" fill="none" stroke="#4a443b" stroke-width="4" stroke-linejoin="round"/>`,
  burnedCountertop: `<rect width="800" height="600" fill="#e4dfd3"/><rect width="800" height="110" fill="#b9cdd1"/><rect y="530" width="800" height="70" fill="url(#wood)"/>
<rect x="520" y="140" width="320" height="360" rx="14" fill="#23262b"/>${repeatDrawing(2, (index) => `<circle cx="650" cy="${235 + index * 170}" r="62" fill="none" stroke="#6d757d" stroke-width="8"/>`)}
<path d="M250 370a95 80 0 1 1 150 30" fill="none" stroke="#6b3f1a" stroke-width="24" opacity=".8" filter="url(#blur)"/>`,
  scuffedWall: `<rect width="800" height="600" fill="#e9e4d8"/><rect y="540" width="800" height="60" fill="#8d6b48"/><rect y="500" width="800" height="44" fill="#fbfaf6"/>
<rect x="610" y="-20" width="220" height="564" fill="#d9d2c0" stroke="#fbfaf6" stroke-width="30"/><circle cx="665" cy="270" r="16" fill="url(#pipe)"/>
<path d="M170 400l210-26M220 440l240-14" stroke="#57514a" stroke-width="12" opacity=".6" filter="url(#blur)"/><circle cx="260" cy="150" r="5" fill="#3b362f"/><circle cx="400" cy="152" r="5" fill="#3b362f"/>`,
  sinkPipe: `<rect width="800" height="600" fill="url(#wood)"/><rect y="470" width="800" height="130" fill="#c7a87c"/>
<path d="M110 0h480c0 80-60 110-150 110H260C170 110 110 80 110 0z" fill="url(#pipe)"/>
<path d="M350 100v190a75 75 0 0 0 150 0v-30a50 50 0 0 1 50-50h250" fill="none" stroke="#e9ebe9" stroke-width="58"/>
<path d="M338 100v190a87 87 0 0 0 174 0v-30a38 38 0 0 1 38-38h250" fill="none" stroke="#b9bfc1" stroke-width="12"/>
<rect x="308" y="130" width="84" height="34" rx="6" fill="url(#pipe)"/><rect x="308" y="256" width="84" height="34" rx="6" fill="url(#pipe)"/>
${drawDrop(422, 418, 1)}${drawDrop(422, 474, 0.7)}<ellipse cx="425" cy="535" rx="170" ry="32" fill="#7fa9bd" opacity=".75"/><ellipse cx="425" cy="532" rx="60" ry="10" fill="none" stroke="#fff" stroke-width="3" opacity=".7"/>`,
  wetCabinet: `<rect width="800" height="600" fill="#c7a87c"/><rect width="800" height="220" fill="url(#wood)"/>
${repeatDrawing(5, (index) => `<path d="M0 ${270 + index * 70}h800" stroke="#a98a5f" stroke-width="3"/>`)}
<path d="M120 400c40-90 200-80 300-70s260 20 250 110-190 110-310 100S90 490 120 400z" fill="#5f4526" opacity=".6" filter="url(#blur)"/>
<path d="M300 170h230l-26 250c-50 30-130 30-178 0z" fill="#3f7fbf"/><ellipse cx="415" cy="170" rx="115" ry="34" fill="#2c5f94" stroke="#79aee0" stroke-width="8"/>
<ellipse cx="415" cy="180" rx="92" ry="20" fill="#9fd4f5"/>${drawDrop(415, 80, 1)}`,
  radiator: `<rect width="800" height="600" fill="#cfd8d2"/><rect y="520" width="800" height="80" fill="#8d6b48"/><rect y="490" width="800" height="34" fill="#f4f2ec"/>
<rect x="150" y="-20" width="500" height="130" fill="#dbeaf6" stroke="#f4f2ec" stroke-width="22"/>
<rect x="150" y="215" width="540" height="26" fill="#b3b0a7"/><rect x="150" y="430" width="540" height="26" fill="#b3b0a7"/>
${repeatDrawing(9, (index) => `<rect x="${140 + index * 58}" y="180" width="48" height="310" rx="24" fill="url(#enamel)"/>`)}
<rect x="684" y="430" width="20" height="110" fill="#b87346"/><rect x="672" y="380" width="44" height="60" rx="10" fill="url(#enamel)"/>`,
};

export const PHOTO_SIZE = { width: 1200, height: 900 };

export function drawPhoto(name) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE.width}" height="${PHOTO_SIZE.height}" viewBox="0 0 800 600">${DEFINITIONS}${DRAWINGS[name]}<rect width="800" height="600" fill="url(#shade)"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function uploadPhoto({ mediaStore }, tenant, name) {
  const id = randomUUID();
  const { url } = await mediaStore.upload(
    { bytes: await drawPhoto(name) },
    `${getMediaPrefix(tenant.uid, 'photos')}${id}.jpg`,
  );
  return { id, fileUrl: url, ...PHOTO_SIZE };
}
