import { waitFor } from '@testing-library/react-native';
import { LOOPBACK_HOST } from '../../../dev/profiles';

export const manager = globalThis.managerConsole;

export function clearFirestore() {
  const { projectId, ports } = manager.profile;
  const url = `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  return globalThis.nodeFetch(url, { method: 'DELETE' });
}

/** Resolves to the matching records once there are exactly `count`. */
export function waitForRecords(path, fields, count = 1) {
  return waitFor(async () => {
    const records = await manager.listRecords(path, fields);
    expect(records).toHaveLength(count);
    return records;
  });
}
