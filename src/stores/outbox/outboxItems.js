import * as v from 'valibot';

export const attachmentSchema = v.looseObject({ id: v.string(), fileName: v.string(), mimeType: v.string() });

const commonEntries = {
  id: v.string(),
  requestId: v.string(),
  tenancyId: v.string(),
  createdAt: v.number(),
  attachments: v.array(attachmentSchema),
};

/** The stored format of an outbox item. An uploaded attachment also has a `fileUrl`. */
export const outboxItemSchema = v.variant('kind', [
  v.object({
    ...commonEntries,
    kind: v.literal('request'),
    fields: v.looseObject({ title: v.string(), description: v.string() }),
  }),
  v.object({ ...commonEntries, kind: v.literal('message'), fields: v.object({ body: v.string() }) }),
]);

export function writeOutboxItem(database, uid, { kind, id, requestId, tenancyId, fields, attachments }) {
  if (kind === 'message') {
    return database.createMessage(id, {
      ...fields,
      requestId,
      senderId: uid,
      photoUrl: attachments[0]?.fileUrl ?? null,
    });
  }
  const photos = attachments.map((photo) => ({
    id: photo.id,
    fileUrl: photo.fileUrl,
    width: photo.width,
    height: photo.height,
  }));
  return database.createRequest(id, { ...fields, tenancyId, photos });
}
