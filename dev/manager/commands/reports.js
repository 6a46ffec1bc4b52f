import { listReportPhotos } from '../../../functions/domain/conditionReports.js';
import { parseRecord } from '../../../functions/domain/records.js';
import { findId, findTenant, getDownloadUrl, sortByCreation } from '../lookups.js';

function toReportRow(data, unit) {
  const report = parseRecord('conditionReports', data);
  return {
    id: report.id,
    unit: unit?.label,
    kind: report.kind,
    createdAt: new Date(report.createdAt).toLocaleString(),
    roomCount: report.rooms.length,
    photoCount: listReportPhotos(report).length,
  };
}

export function addReportCommands({ manager, profile, addCommand }) {
  async function listReportRows({ id: tenancyId, unitId }) {
    const unit = await manager.readRecord(`units/${unitId}`);
    const reports = await manager.listRecords('conditionReports', { tenancyId });
    return sortByCreation(reports).map((report) => toReportRow(report, unit));
  }

  function printEntry(text, photos = []) {
    console.log(`  ${text}`);
    for (const { fileUrl } of photos) console.log(`    ${getDownloadUrl(profile, fileUrl)}`);
  }

  async function printReport(idPrefix) {
    const path = `conditionReports/${await findId(manager, 'conditionReports', idPrefix)}`;
    const { kind, createdAt, rooms, meters, keys } = parseRecord(
      'conditionReports',
      await manager.readRecord(path),
    );
    console.log(`${kind}, ${new Date(createdAt).toLocaleString()}`);
    for (const room of rooms) {
      console.log(room.name);
      for (const { name, condition, note, photos } of room.items) {
        printEntry(`${name}: ${condition ?? 'not checked'}${note && `. ${note}`}`, photos);
      }
    }
    if (meters.length > 0) console.log('Meters');
    for (const { name, reading, photos } of meters) printEntry(`${name}: ${reading}`, photos);
    if (keys.length > 0) console.log('Keys');
    for (const { name, count } of keys) printEntry(`${name}: ${count}`);
  }

  addCommand('reports <tenant>', 'list the move-in and move-out reports of every home').action(
    async (tenantName) => {
      const { uid } = await findTenant(manager, tenantName);
      const tenancies = await manager.listRecords('tenancies', { tenantId: uid });
      console.table((await Promise.all(tenancies.map(listReportRows))).flat());
    },
  );

  addCommand('report <id>', 'print a report with the addresses of its photos').action(printReport);
}
