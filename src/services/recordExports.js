import { detectMimeType } from '../../functions/domain/media';
import { renderRentStatement } from '../printing/rentStatement';
import { renderRepairRecord } from '../printing/repairRecord';
import { describeCategory } from '../utils/requestPresentation';
import { getAllChargesQuery, getMessagesQuery, getPaymentsQuery } from './queries';

/** Builds the tenant's records from the full history on the server, and shares them as PDF. */
export function createRecordExports({ readHistory, files, getCurrentTime }, userFiles, reportError) {
  /** Resolves to null for a photo that cannot be retrieved; the record then says so in its place. */
  async function readPhotoDataUri(fileUrl) {
    try {
      const uri = await userFiles.getLocalUri(fileUrl);
      return `data:${detectMimeType((await files.inspect(uri)).header)};base64,${await files.readBase64(uri)}`;
    } catch (error) {
      reportError(error);
      return null;
    }
  }

  return {
    async shareRepairRecord({ request, parties, clock }) {
      const messages = (await readHistory(getMessagesQuery(request.id))).reverse();
      const fileUrls = [
        ...request.photos.map((photo) => photo.fileUrl),
        ...messages.map((message) => message.photoUrl),
      ];
      const photoEntries = fileUrls
        .filter(Boolean)
        .map(async (fileUrl) => [fileUrl, await readPhotoDataUri(fileUrl)]);
      const html = renderRepairRecord({
        request,
        categoryLabel: describeCategory(request.category).label,
        messages,
        photoDataUris: Object.fromEntries(await Promise.all(photoEntries)),
        parties,
        clock,
        now: getCurrentTime(),
      });
      await userFiles.shareHtmlAsPdf({ html, title: `Repair record - ${request.title}` });
    },

    async readRentHistory(tenancyId) {
      const [charges, payments] = await Promise.all([
        readHistory(getAllChargesQuery(tenancyId)),
        readHistory(getPaymentsQuery(tenancyId)),
      ]);
      return { charges, payments };
    },

    shareRentStatement(statement) {
      const title = `Rent statement - ${statement.periodOption.label.toLowerCase()}`;
      return userFiles.shareHtmlAsPdf({ html: renderRentStatement(statement), title });
    },
  };
}
