import * as v from 'valibot';

export const attachmentSchema = v.looseObject({ id: v.string(), fileName: v.string(), mimeType: v.string() });

const commonSchema = v.object({
  kind: v.string(),
  id: v.string(),
  tenancyId: v.string(),
  createdAt: v.number(),
  attachments: v.array(attachmentSchema),
});

/** Returns the stored items, oldest first, and the ids of the values that are not valid items. */
export function readStoredItems(storage, kinds) {
  const entries = storage.list();
  const isReadable = ([, value]) =>
    v.is(commonSchema, value) && value.kind in kinds && v.is(kinds[value.kind].schema, value);
  return {
    items: entries
      .filter(isReadable)
      .map(([, item]) => item)
      .sort((left, right) => left.createdAt - right.createdAt),
    unreadableIds: entries.filter((entry) => !isReadable(entry)).map(([id]) => id),
  };
}

export const isUploaded = (attachment) => Boolean(attachment.fileUrl);

/** An item stored by release 1.0.1 has no `isWriteAttempted`. Its write could start once its uploads had finished. */
export const mayBeOnServer = (item) => item.isWriteAttempted ?? item.attachments.every(isUploaded);
