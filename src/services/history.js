import * as liteSdk from 'firebase/firestore/lite';
import { parseRecord } from '../../functions/domain/records';
import { buildListQuery } from './listQuery';
import { runLiteRequest } from './liteRequest';

/**
 * Reads every result of a list query from the server, whatever its page size. It uses Firestore Lite, because
 * the full SDK indexes each result in its local store and blocks the JavaScript thread on a long history.
 */
export async function readHistory(firestoreLite, query) {
  const reference = buildListQuery(liteSdk, firestoreLite, { ...query, limit: null });
  const { docs } = await runLiteRequest(liteSdk.getDocs(reference));
  return docs.map((snapshot) => parseRecord(query.collectionName, { ...snapshot.data(), id: snapshot.id }));
}
