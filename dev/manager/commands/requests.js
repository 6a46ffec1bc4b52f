import { Argument } from 'commander';
import { parseRecord } from '../../../functions/domain/records.js';
import { getVisitTime, isVisitDeclined, REQUEST_STAGES } from '../../../functions/domain/requests.js';
import { parseCount, parseTime } from '../arguments.js';
import { findId, getDownloadUrl, listTenancyRecords, sortByCreation } from '../lookups.js';

function toRequestRow(data) {
  const request = parseRecord('maintenanceRequests', data);
  const { id, title, status, isQuestion, chargeId, isUrgent, entryAllowed, preferredTime } = request;
  const visitTime = getVisitTime(request);
  return {
    id,
    title,
    status,
    isQuestion,
    chargeId,
    isUrgent,
    entryAllowed,
    preferredTime,
    visit: visitTime && new Date(visitTime).toLocaleString(),
    requestedTimes: isVisitDeclined(request) ? request.declinedVisit.availableTimes : null,
  };
}

export function addRequestCommands({ manager, profile, addCommand }) {
  const findRequestId = (idPrefix) => findId(manager, 'maintenanceRequests', idPrefix);

  async function printThread(idPrefix) {
    const requestId = await findRequestId(idPrefix);
    const { title, description, photos } = await manager.readRecord(`maintenanceRequests/${requestId}`);
    const messages = await manager.listRecords(`maintenanceRequests/${requestId}/messages`);
    console.log(
      [title, description, ...photos.map(({ fileUrl }) => getDownloadUrl(profile, fileUrl))].join('\n'),
    );
    for (const { senderRole, body, photoUrl } of sortByCreation(messages)) {
      console.log(`${senderRole}: ${body} ${photoUrl ? getDownloadUrl(profile, photoUrl) : ''}`);
    }
    await manager.markThreadRead(requestId);
  }

  addCommand('requests <tenant>', 'list requests').action(async (tenantName) => {
    const requests = await listTenancyRecords(manager, 'maintenanceRequests', tenantName);
    console.table(requests.map(toRequestRow));
  });

  addCommand('thread <id>', 'print a request’s photos and messages, and mark them as seen').action(
    printThread,
  );

  addCommand('advance <id>', 'move a request forward')
    .addArgument(new Argument('<status>').choices(REQUEST_STAGES.slice(1)))
    .option('--at <time>', 'visit time, required for scheduled', parseTime)
    .action(async (idPrefix, status, { at }) => {
      await manager.advanceRequest(await findRequestId(idPrefix), status, at?.getTime());
    });

  addCommand('reschedule <id>', 'move a request’s visit')
    .argument('<time>', 'new visit time', parseTime)
    .action(async (idPrefix, time) => {
      await manager.advanceRequest(await findRequestId(idPrefix), 'scheduled', time.getTime());
    });

  addCommand('message <id> <text...>', 'send a message in a request’s thread').action(
    async (idPrefix, words) => {
      await manager.sendMessage(await findRequestId(idPrefix), words.join(' '));
    },
  );

  addCommand('fail-uploads', 'make the app’s next uploads fail; 0 clears it')
    .argument('<count>', 'number of attempts that fail', parseCount)
    .action(manager.mediaStore.failNextUploads);
}
