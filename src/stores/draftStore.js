import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { attachmentSchema } from './outbox/outboxItems';

const PICKER_TARGET_KEY = 'picker-target';

const draftSchema = v.object({
  id: v.string(),
  fields: v.record(v.string(), v.unknown()),
  attachments: v.array(attachmentSchema),
});

const hasContent = (draft) =>
  Boolean(draft) && (draft.attachments.length > 0 || Object.values(draft.fields).some(Boolean));

/** @typedef {ReturnType<typeof createDraftStore>} DraftStore */

/** Persists each unfinished form as `{ id, fields, attachments }`. The id becomes the sent document's id. */
export function createDraftStore({ services, storage, userFiles, queuedIds }) {
  // A draft whose id is in the outbox was sent just before the app was killed.
  const isSent = ([, draft]) => queuedIds.includes(draft.id);
  const storedEntries = storage.list().filter(([, draft]) => v.is(draftSchema, draft));
  storedEntries.filter(isSent).forEach(([key]) => storage.remove(key));
  const store = createStore(() => ({
    drafts: Object.fromEntries(storedEntries.filter((entry) => !isSent(entry))),
  }));

  const getDraft = (key) =>
    store.getState().drafts[key] ?? { id: services.createId(), fields: {}, attachments: [] };

  function setDraft(key, draft) {
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
    return draft ? storage.setDurably(key, draft) : storage.remove(key);
  }

  const updateDraft = (key, changes) => setDraft(key, { ...getDraft(key), ...changes });

  /** Appends `attachment`. In a draft that holds `maxCount` attachments it replaces the oldest. */
  async function addAttachment({ key, maxCount }, attachment) {
    const attachments = [...getDraft(key).attachments, attachment];
    await updateDraft(key, { attachments: attachments.slice(-maxCount) });
    await Promise.all(attachments.slice(0, -maxCount).map(userFiles.removeAttachment));
  }

  async function addPhotos(target, uris) {
    for (const uri of uris) await addAttachment(target, await userFiles.importPhoto(uri));
  }

  return {
    ...store,
    getDraft,
    addAttachment,
    countDrafts: () => Object.values(store.getState().drafts).filter(hasContent).length,
    saveFields: (key, fields) => updateDraft(key, { fields }),

    /** Removes the draft and keeps its files, which now belong to the outbox. */
    releaseDraft: (key) => setDraft(key, undefined),

    async discardDraft(key) {
      const { attachments } = getDraft(key);
      await setDraft(key, undefined);
      await Promise.all(attachments.map(userFiles.removeAttachment));
    },

    async removeAttachment(key, attachment) {
      await updateDraft(key, {
        attachments: getDraft(key).attachments.filter(({ id }) => id !== attachment.id),
      });
      await userFiles.removeAttachment(attachment);
    },

    /** Android can kill the app behind a picker, so `target` is stored before the picker opens. */
    async pickPhotos(target, openPicker) {
      await storage.setDurably(PICKER_TARGET_KEY, target);
      const uris = await openPicker().finally(() => storage.remove(PICKER_TARGET_KEY));
      await addPhotos(target, uris);
    },

    /** Attaches photos that were picked while the app was killed. Resolves to their form's route, or null. */
    async recoverPickedPhotos() {
      const [, target] = storage.list().find(([key]) => key === PICKER_TARGET_KEY) ?? [];
      if (!target) return null;
      await storage.remove(PICKER_TARGET_KEY);
      await addPhotos(target, await services.pickers.getPendingPhotos());
      return target.route;
    },
  };
}
