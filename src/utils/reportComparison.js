const CONDITION_RANKS = { good: 0, worn: 1, damaged: 2 };

/**
 * @typedef {object} EntryPair A room, item, meter or key, as each report has it.
 * @property {string} id
 * @property {string} name The name in the later report.
 * @property {object} [moveIn]
 * @property {object} [moveOut]
 * @property {string | null} outcome Null for a room or a meter that both reports have.
 */

const normalizeName = ({ name }) => name.trim().toLowerCase();

/**
 * Pairs entries by `id`, and the remainder by `name`, because an entry that was removed and added again has a
 * new id. The order is that of `moveInEntries`, followed by the entries that only `moveOutEntries` has.
 */
function pairEntries(moveInEntries = [], moveOutEntries = [], getOutcome = () => null) {
  const unpairedEntries = [...moveOutEntries];
  function takeEntry(isMatch) {
    const index = unpairedEntries.findIndex(isMatch);
    return index === -1 ? undefined : unpairedEntries.splice(index, 1)[0];
  }

  const idMatches = moveInEntries.map((moveIn) => takeEntry(({ id }) => id === moveIn.id));
  const pairs = moveInEntries.map((moveIn, index) => {
    const moveOut = idMatches[index] ?? takeEntry((entry) => normalizeName(entry) === normalizeName(moveIn));
    const outcome = moveOut ? getOutcome(moveIn, moveOut) : 'move_in_only';
    return { id: moveIn.id, name: (moveOut ?? moveIn).name, moveIn, moveOut, outcome };
  });
  return [
    ...pairs,
    ...unpairedEntries.map((moveOut) => ({
      id: moveOut.id,
      name: moveOut.name,
      moveOut,
      outcome: 'move_out_only',
    })),
  ];
}

function getItemOutcome(moveIn, moveOut) {
  if (!moveIn.condition || !moveOut.condition) return 'not_checked';
  if (moveIn.condition === moveOut.condition) return moveIn.condition === 'good' ? 'same' : 'noted';
  return CONDITION_RANKS[moveOut.condition] < CONDITION_RANKS[moveIn.condition] ? 'improved' : 'changed';
}

const getKeyOutcome = (moveIn, moveOut) => (moveIn.count === moveOut.count ? 'same' : 'changed');

/** Returns `{ rooms, meters, keys }` as lists of `EntryPair`. Each room has its pairs in `items`. */
export function compareReports(moveIn, moveOut) {
  return {
    rooms: pairEntries(moveIn.rooms, moveOut.rooms).map((room) => ({
      ...room,
      items: pairEntries(room.moveIn?.items, room.moveOut?.items, getItemOutcome),
    })),
    meters: pairEntries(moveIn.meters, moveOut.meters),
    keys: pairEntries(moveIn.keys, moveOut.keys, getKeyOutcome),
  };
}

/** Returns the repairs among a tenancy's `requests`, oldest first. */
export const listRepairs = (requests) =>
  requests.filter(({ isQuestion }) => !isQuestion).sort((left, right) => left.createdAt - right.createdAt);
