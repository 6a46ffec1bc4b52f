import { TRIGGERS } from '../../functions/handlers/triggers.js';

const MISSING_SNAPSHOT = { exists: false };

export function getParams(pattern, path) {
  const segments = path.split('/');
  return Object.fromEntries(
    pattern.split('/').map((name, index) => [name.replace(/[{}]/g, ''), segments[index]]),
  );
}

/** Turns the writes since the previous call into trigger events, which a test delivers when and how it chooses. */
export function createTriggerQueue({ firestore, functions }) {
  const snapshotsByPath = new Map();

  async function collectTriggerEvents([name, [pattern]]) {
    const collectionName = pattern.split('/').at(-2);
    const { docs } = await firestore.collectionGroup(collectionName).get();
    const deletedDocuments = [...snapshotsByPath.values()]
      .filter(({ exists, ref }) => exists && ref.parent.id === collectionName)
      .filter(({ ref }) => !docs.some((snapshot) => snapshot.ref.path === ref.path))
      .map(({ ref }) => ({ ...MISSING_SNAPSHOT, ref }));
    return [...docs, ...deletedDocuments].flatMap((after) => {
      const before = snapshotsByPath.get(after.ref.path) ?? MISSING_SNAPSHOT;
      snapshotsByPath.set(after.ref.path, after);
      return after.exists && before.updateTime?.isEqual(after.updateTime)
        ? []
        : [{ name, data: { before, after }, params: getParams(pattern, after.ref.path) }];
    });
  }

  const collectEvents = async () =>
    (await Promise.all(Object.entries(TRIGGERS).map(collectTriggerEvents))).flat();

  async function deliverEvents(events) {
    for (const event of events) await functions[event.name].run(event);
  }

  /** Delivers events until the triggers' own writes cause no more. */
  async function deliverTriggers() {
    for (let events = await collectEvents(); events.length > 0; events = await collectEvents()) {
      await deliverEvents(events);
    }
  }

  return { collectEvents, deliverEvents, deliverTriggers };
}
