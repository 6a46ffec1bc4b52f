import { randomUUID } from 'node:crypto';
import { PDF_BYTES } from './files';

// Any adapter for the server side of a provider must pass its suite here, against the vendor's test mode.

export function describePaymentGatewayContract(name, { paymentGateway, createCard, createDeclinedCard }) {
  async function createIntent(createMethod = createCard) {
    const { providerRef } = await createMethod();
    await paymentGateway.attachMethod({ providerRef, tenantId: 'tenant' });
    const input = { idempotencyKey: randomUUID(), amountCents: 1000, currency: 'USD', providerRef };
    return { input, ...(await paymentGateway.createIntent(input)) };
  }

  describe(`${name} PaymentGateway`, () => {
    test('a method cannot be attached to a second tenant', async () => {
      const { input } = await createIntent();
      expect(
        await paymentGateway.attachMethod({ providerRef: input.providerRef, tenantId: 'other' }),
      ).toBeNull();
    });

    test('one idempotency key yields one intent', async () => {
      const { input, intentId } = await createIntent();
      expect(await paymentGateway.createIntent(input)).toEqual({ intentId });
    });

    test.each([
      [[], 'requires-confirmation'],
      [['confirm', 'confirm'], 'succeeded'],
      [['confirm', 'cancel'], 'succeeded'],
      [['cancel', 'confirm'], 'cancelled'],
    ])('after %j a card intent is %s', async (methodNames, expected) => {
      const { intentId } = await createIntent();
      for (const methodName of methodNames) await paymentGateway[methodName](intentId);
      expect((await paymentGateway.getStatus(intentId)).status).toBe(expected);
    });

    test('a decline is a status with a reason, not a rejection', async () => {
      const { intentId } = await createIntent(createDeclinedCard);
      await paymentGateway.confirm(intentId);
      expect(await paymentGateway.getStatus(intentId)).toEqual({
        status: 'failed',
        failureReason: expect.any(String),
      });
    });

    test('an unsigned event is not parsed', async () => {
      expect(await paymentGateway.parseEvent({ headers: {}, body: {} })).toBeNull();
    });
  });
}

export function describeMediaStoreContract(name, { mediaStore }) {
  const uploadFile = async (path) =>
    (await mediaStore.upload({ bytes: PDF_BYTES, mimeType: 'application/pdf' }, path)).url;

  describe(`${name} MediaStore`, () => {
    test('a reference names the path and no host', async () => {
      expect(await uploadFile('tenants/a/shared/file')).toBe('media://tenants/a/shared/file');
    });

    test('an upload reads back unchanged', async () => {
      expect(PDF_BYTES.equals(await mediaStore.read(await uploadFile('tenants/a/shared/file')))).toBe(true);
    });

    test('removal can be repeated', async () => {
      const url = await uploadFile('tenants/a/shared/file');
      await mediaStore.remove(url);
      await mediaStore.remove(url);
      expect(await mediaStore.read(url)).toBeNull();
    });

    test('removeAll stops at its prefix', async () => {
      const urls = [await uploadFile('tenants/a/photos/file'), await uploadFile('tenants/a/receipts/file')];
      await mediaStore.removeAll('tenants/a/photos/');
      expect((await Promise.all(urls.map((url) => mediaStore.read(url)))).map(Boolean)).toEqual([
        false,
        true,
      ]);
    });
  });
}

export function describePushServiceContract(name, { pushService, createDevice, createDeadDevice }) {
  test(`${name} PushService reports exactly the dead tokens`, async () => {
    const devices = [await createDevice(), await createDeadDevice()];
    await Promise.all(devices.map((device) => pushService.register(device)));
    const result = await pushService.send(devices, {
      title: 'Title',
      body: 'Body',
      channelId: 'repairs',
      data: {},
    });
    expect(result).toEqual({ deadTokens: [devices[1].token] });
  });
}
