// A record store is the state behind a fake: `get(id)`, and an atomic `update(id, getUpdatedRecord)`, where
// `getUpdatedRecord(record)` returns the new record and `record` is null if there is none.

/** Shared by every process that talks to the emulator. The rules give the app no access to it. */
export function createFirestoreRecordStore(firestore) {
  const getReference = (id) => firestore.collection('fakeProviderRecords').doc(encodeURIComponent(id));
  return {
    get: async (id) => (await getReference(id).get()).data() ?? null,
    update: (id, getUpdatedRecord) =>
      firestore.runTransaction(async (transaction) => {
        const record = getUpdatedRecord((await transaction.get(getReference(id))).data() ?? null);
        if (record) transaction.set(getReference(id), record);
        return record;
      }),
  };
}

export function createMemoryRecordStore() {
  const records = new Map();
  return {
    records,
    get: async (id) => records.get(id) ?? null,
    async update(id, getUpdatedRecord) {
      const record = getUpdatedRecord(records.get(id) ?? null);
      if (record) records.set(id, record);
      return record;
    },
  };
}
