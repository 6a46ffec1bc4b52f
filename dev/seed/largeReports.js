import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getMediaPrefix, MAX_PHOTO_EDGE_PIXELS } from '../../functions/domain/media.js';
import { drawPhoto } from './photos.js';

const ROOM_NAMES = ['Kitchen', 'Living room', 'Bedroom', 'Bathroom', 'Hall', 'Study'];
const PHOTOS_PER_ROOM = 5;
const LONG_EDGE = MAX_PHOTO_EDGE_PIXELS;
const SHORT_EDGE = (LONG_EDGE * 3) / 4;

// An observation is `[condition, note, photoCount]`. Each kind's counts add up to PHOTOS_PER_ROOM.
const ITEMS = [
  {
    name: 'Cabinets',
    move_in: [
      'damaged',
      'Water stain on the bottom shelf, about a foot across. The left door does not close.',
      3,
    ],
    move_out: ['damaged', 'Same stain.', 1],
  },
  { name: 'Floor', move_in: ['good', '', 1], move_out: ['worn', 'Scratched near the door.', 4] },
  { name: 'Radiator', move_in: ['good', '', 1], move_out: [null, '', 0] },
  { name: 'Walls', move_in: ['good', '', 0], move_out: ['good', '', 0] },
];

/** Adds grain at a camera photo's size, because a flat drawing compresses far better than a photo. */
async function createGrainyJpeg(name, size) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const grain = { input: { create: { ...size, channels: 3, noise } }, blend: 'overlay' };
  const bytes = await sharp(await drawPhoto(name))
    .resize(size)
    .composite([grain])
    .jpeg()
    .toBuffer();
  return { bytes, size };
}

/** Writes a report of `kind` with `photoCount` photos, a multiple of PHOTOS_PER_ROOM. Each is its own file. */
export async function seedLargeReport(manager, tenant, { kind, photoCount, createdAt }) {
  const jpegs = await Promise.all([
    createGrainyJpeg('wetCabinet', { width: LONG_EDGE, height: SHORT_EDGE }),
    createGrainyJpeg('sinkPipe', { width: SHORT_EDGE, height: LONG_EDGE }),
    createGrainyJpeg('radiator', { width: LONG_EDGE, height: SHORT_EDGE }),
  ]);

  async function uploadJpeg(_, index) {
    const id = randomUUID();
    const { bytes, size } = jpegs[index % jpegs.length];
    const { url } = await manager.mediaStore.upload(
      { bytes },
      `${getMediaPrefix(tenant.uid, 'photos')}${id}.jpg`,
    );
    return { id, fileUrl: url, ...size };
  }

  async function createItem({ name, [kind]: [condition, note, length] }) {
    return { id: name, name, condition, note, photos: await Promise.all(Array.from({ length }, uploadJpeg)) };
  }

  const rooms = [];
  for (let index = 0; index < photoCount / PHOTOS_PER_ROOM; index += 1) {
    const name = ROOM_NAMES[index] ?? `Room ${index + 1}`;
    rooms.push({ id: `room-${index}`, name, items: await Promise.all(ITEMS.map(createItem)) });
  }
  const isMoveIn = kind === 'move_in';
  return manager.addConditionReport(tenant, {
    kind,
    createdAt,
    rooms,
    meters: [{ id: 'electricity', name: 'Electricity', reading: isMoveIn ? '41208' : '43977', photos: [] }],
    keys: [
      { id: 'front-door', name: 'Front door', count: 2 },
      ...(isMoveIn ? [{ id: 'mailbox', name: 'Mailbox', count: 1 }] : []),
    ],
  });
}
