import { waitFor } from '@testing-library/react-native';

export const manager = globalThis.managerConsole;

/** Resolves to the matching records once there are exactly `count`. */
export function waitForRecords(path, fields, count = 1) {
  return waitFor(async () => {
    const records = await manager.listRecords(path, fields);
    expect(records).toHaveLength(count);
    return records;
  });
}
