import { randomBytes } from 'node:crypto';
import { v5 as deriveUuid } from 'uuid';
import { TEST_PASSWORD } from '../../dev/seed/logins';
import manifest from '../fixtures/version1/manifest.json';
import phone from '../fixtures/version1/phone.json';
import server from '../fixtures/version1/server.json';

const UUID_PATTERN = /([\da-f]{8}(?:-[\da-f]{4}){3}-)[\da-f]{12}/g;
const OTHER_ID_PATTERN = new RegExp(manifest.otherIds.join('|'), 'g');

/** The fixture as commit 2bb6aa3 stored it. */
export const VERSION_1_FIXTURE = { manifest, server, phone };

/** Version 1 names a downloaded file after its `media://` URL. */
const getDownloadName = (mediaPath) => deriveUuid(`media://${mediaPath}`, deriveUuid.URL);

/** Returns a copy of the fixture with new ids, for an emulator project that several tests share. */
export function copyFixtureWithNewIds() {
  const suffix = randomBytes(6).toString('hex');
  const replaceIds = (text) =>
    text
      .replace(UUID_PATTERN, (uuid, prefix) => prefix + suffix)
      .replace(OTHER_ID_PATTERN, (id) => id + suffix);
  let json = replaceIds(JSON.stringify(VERSION_1_FIXTURE));
  for (const path of Object.keys(server.mediaFiles)) {
    json = json.replaceAll(replaceIds(getDownloadName(path)), getDownloadName(replaceIds(path)));
  }
  return JSON.parse(json);
}

function decodeTimestamps(documents, firestore) {
  // App tests run the Admin SDK outside Jest's sandbox, so the class must come from the `firestore` instance.
  const { Timestamp } = firestore.constructor;
  return JSON.parse(JSON.stringify(documents), (key, value) =>
    value?.$timestamp ? new Timestamp(...value.$timestamp) : value,
  );
}

/** Writes the fixture's user, provider records, media files and Firestore documents. Resolves to the tenant. */
export async function loadServerData({ auth, firestore, mediaStore, recordStore }, fixture) {
  const { documents, providerRecords, mediaFiles } = fixture.server;
  const tenant = { ...fixture.manifest, password: TEST_PASSWORD };
  await Promise.all([
    auth.createUser({ uid: tenant.uid, email: tenant.email, password: tenant.password }),
    ...Object.entries(providerRecords).map(([id, record]) => recordStore.update(id, () => record)),
    ...Object.entries(mediaFiles).map(([path, base64]) =>
      mediaStore.upload({ bytes: Buffer.from(base64, 'base64') }, path),
    ),
  ]);
  const batch = firestore.batch();
  for (const [path, fields] of Object.entries(decodeTimestamps(documents, firestore))) {
    batch.create(firestore.doc(path), fields);
  }
  await batch.commit();
  return tenant;
}
