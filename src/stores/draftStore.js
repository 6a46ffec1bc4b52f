import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../functions/domain/errors';
import { attachmentSchema } from './outbox/outboxItems';

const PICKER_TARGET_KEY = 'picker-target';
const UNUSABLE_PHOTO_CODES = ['photo-unreadable', 'photo-too-large'];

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
    // The promise of each draft's photo import in flight. It resolves to whether every photo was attached.
    imports: {},
  }));

  const getDraft = (key) =>
    store.getState().drafts[key] ?? { id: services.createId(), fields: {}, attachments: [] };

  function setDraft(key, draft) {
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
    return draft ? storage.setDurably(key, draft) : storage.remove(key);
  }

  const updateDraft = (key, changes) => setDraft(key, { ...getDraft(key), ...changes });

  /**
   * Appends `attachment` with the target's `attachmentFields`. If `maxCount` is 1 it replaces the previous one.
   * Otherwise a draft that holds `maxCount` attachments rejects with `attachment-limit-reached`.
   */
  async function addAttachment({ key, maxCount, attachmentFields }, attachment) {
    const attachments = [...getDraft(key).attachments, { ...attachment, ...attachmentFields }];
    if (maxCount > 1 && attachments.length > maxCount) {
      await userFiles.removeAttachment(attachment);
      throw new AppError('attachment-limit-reached', `Draft ${key} already has ${maxCount} attachments`);
    }
    await updateDraft(key, { attachments: attachments.slice(-maxCount) });
    await Promise.all(attachments.slice(0, -maxCount).map(userFiles.removeAttachment));
  }

  /** Attaches every usable photo, then rejects with `photos-skipped` and the 1-based `photoNumbers` of the others. */
  async function addPhotos(target, uris) {
    const photoNumbers = [];
    for (const [index, uri] of uris.entries()) {
      try {
        await addAttachment(target, await userFiles.importPhoto(uri));
      } catch (error) {
        if (uris.length === 1 || !UNUSABLE_PHOTO_CODES.includes(error.code)) throw error;
        photoNumbers.push(index + 1);
      }
    }
    if (photoNumbers.length > 0) {
      const error = new AppError('photos-skipped', `Photos ${photoNumbers} of ${uris.length} are unusable`);
      throw Object.assign(error, { photoNumbers, photoCount: uris.length });
    }
  }

  const setImport = (key, promise) =>
    store.setState(({ imports }) => ({ imports: { ...imports, [key]: promise } }));

  /** The import starts with `getUris`, because a picker can return long after it has left the screen. */
  function importPhotos(target, getUris) {
    const promise = getUris()
      .then((uris) => addPhotos(target, uris))
      .finally(() => setImport(target.key, undefined));
    setImport(
      target.key,
      promise.then(
        () => true,
        () => false,
      ),
    );
    return promise;
  }

  /** Resolves once the draft has no import in flight: to false if that import failed, otherwise to true. */
  const waitForImport = async (key) => store.getState().imports[key] ?? true;

  return {
    ...store,
    getDraft,
    addAttachment,
    waitForImport,
    countDrafts: () => Object.values(store.getState().drafts).filter(hasContent).length,
    saveFields: (key, fields) => updateDraft(key, { fields }),

    /** Removes the draft and keeps its files, which now belong to the outbox. */
    releaseDraft: (key) => setDraft(key, undefined),

    async discardDraft(key) {
      await waitForImport(key);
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
    pickPhotos: (target, openPicker) =>
      importPhotos(target, async () => {
        await storage.setDurably(PICKER_TARGET_KEY, target);
        return openPicker().finally(() => storage.remove(PICKER_TARGET_KEY));
      }),

    /** Attaches photos that were picked while the app was killed. Resolves to their form's route, or null. */
    async recoverPickedPhotos() {
      const [, target] = storage.list().find(([key]) => key === PICKER_TARGET_KEY) ?? [];
      if (!target) return null;
      await storage.remove(PICKER_TARGET_KEY);
      await importPhotos(target, services.pickers.getPendingPhotos);
      return target.route;
    },
  };
}
