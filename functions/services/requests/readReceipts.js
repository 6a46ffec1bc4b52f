import { readDocuments, updateResults } from '../firestore.js';
import { authorizeRequest } from './requests.js';

/** Sets `readAt` on the other party's unread messages: those in `messageIds`, or all if it is omitted. */
export async function markThreadRead(context, caller, { requestId, messageIds }) {
  const { reference, roles } = await authorizeRequest(context, caller, requestId);
  const messages = reference.collection('messages');
  const senderRole = roles.includes('tenant') ? 'manager' : 'tenant';
  const changes = { readAt: context.getCurrentTime() };
  if (!messageIds) {
    await updateResults(messages.where('senderRole', '==', senderRole).where('readAt', '==', null), changes);
    return;
  }
  await context.firestore.runTransaction(async (transaction) => {
    for (const message of await readDocuments(messages, messageIds, transaction)) {
      if (message?.senderRole === senderRole && !message.readAt) {
        transaction.update(messages.doc(message.id), changes);
      }
    }
  });
}
