import { uploadPhoto } from './photos.js';

// An observation is `[condition, note, photoName]`. Where `move_out` is missing, the `move_in` one applies.
const GOOD = ['good'];
const ROOMS = {
  'Living room': {
    Walls: { move_in: ['worn', 'Scuffs and two nail holes left of the door.', 'scuffedWall'] },
    Floor: { move_in: GOOD },
    Radiator: { move_in: ['good', '', 'radiator'] },
  },
  Kitchen: {
    Countertop: {
      move_in: ['damaged', 'Burn mark by the stove.', 'burnedCountertop'],
      move_out: ['damaged', 'Same mark as at move-in.', 'burnedCountertop'],
    },
    Floor: { move_in: ['good', '', 'tiledFloor'], move_out: ['damaged', 'One cracked tile.', 'crackedTile'] },
    Cabinets: { move_in: GOOD, move_out: ['worn', 'Water stain under the sink.', 'wetCabinet'] },
  },
  Bedroom: {
    Walls: { move_in: GOOD },
    Carpet: { move_in: GOOD, move_out: ['worn', 'Flattened by the door.'] },
  },
  Bathroom: { Shower: { move_in: GOOD }, 'Extractor fan': { move_in: [null], move_out: GOOD } },
};
const METER_READINGS = {
  Electricity: { move_in: '41208', move_out: '43977' },
  Water: { move_in: '312.4', move_out: '371.9' },
};
const KEYS = [
  { id: 'front-door', name: 'Front door', count: 2 },
  { id: 'mailbox', name: 'Mailbox', count: 1 },
];

const createIdentity = (name) => ({ id: name.toLowerCase().replaceAll(' ', '-'), name });

/** Writes a report of `kind` with photos. Both kinds have the same ids, so the comparison pairs them. */
export async function seedConditionReport(manager, tenant, { kind, createdAt }) {
  async function createItem([name, observations]) {
    const [condition, note = '', photoName] = observations[kind] ?? observations.move_in;
    const photos = photoName ? [await uploadPhoto(manager, tenant, photoName)] : [];
    return { ...createIdentity(name), condition, note, photos };
  }
  const createRoom = async ([name, items]) => ({
    ...createIdentity(name),
    items: await Promise.all(Object.entries(items).map(createItem)),
  });
  return manager.addConditionReport(tenant, {
    kind,
    createdAt,
    rooms: await Promise.all(Object.entries(ROOMS).map(createRoom)),
    meters: Object.entries(METER_READINGS).map(([name, readings]) => ({
      ...createIdentity(name),
      reading: readings[kind],
      photos: [],
    })),
    keys: KEYS,
  });
}
