import { createOutboxUploads } from '../../src/stores/outbox/outboxUploads';

test('an item with 150 photos uploads all of them, at most 3 at a time', async () => {
  const item = { id: 'report', attachments: Array.from({ length: 150 }, (_, index) => ({ id: `${index}` })) };
  let activeCount = 0;
  const activeCounts = [];
  async function uploadAttachment() {
    activeCount += 1;
    activeCounts.push(activeCount);
    await new Promise(setImmediate);
    activeCount -= 1;
  }
  const uploads = createOutboxUploads({
    uid: 'uid',
    userFiles: { uploadAttachment },
    canSend: () => true,
    findItem: () => item,
    updateItem() {},
    setUpload() {},
  });
  await uploads.uploadAttachments(item);
  expect([activeCounts.length, Math.max(...activeCounts)]).toEqual([150, 3]);
});
