import { randomUUID } from 'node:crypto';
import { PDF_BYTES } from './files';

// Any adapter for the server side of a provider must pass its suite here, against the vendor's test mode.

async function createIntentInput({ paymentGateway }, createMethod) {
  const { providerRef } = await createMethod();
  await paymentGateway.attachMethod({ providerRef, tenantId: 'tenant' });
  return { idempotencyKey: randomUUID(), amountCents: 1000, currency: 'USD', providerRef };
}

async function createTestIntent(harness, createMethod = harness.createCard) {
  const input = await createIntentInput(harness, createMethod);
  return { input, ...(await harness.paymentGateway.createIntent(input)) };
}

/** Checks the optional parts of the contract. Each test runs if `harness` has the property that it needs. */
function describeOptionalBehaviours(harness) {
  const { paymentGateway } = harness;
  const readStatus = async (intentId) => (await paymentGateway.getStatus(intentId)).status;
  const testWith = (propertyName, ...parameters) => harness[propertyName] && test(...parameters);

  testWith('refusedAmountCents', 'an amount that can never be paid is a refusal with a reason', async () => {
    const input = await createIntentInput(harness, harness.createCard);
    expect(await paymentGateway.createIntent({ ...input, amountCents: harness.refusedAmountCents })).toEqual({
      refusalReason: expect.any(String),
    });
  });

  testWith('refusesDetachedMethods', 'a detached method is a refusal of a new intent', async () => {
    const input = await createIntentInput(harness, harness.createCard);
    await paymentGateway.detachMethod(input.providerRef);
    expect(await paymentGateway.createIntent(input)).toEqual({ refusalReason: expect.any(String) });
  });

  testWith('refusesDetachedMethods', 'a detached method is a refusal of a confirmation', async () => {
    const { input, intentId } = await createTestIntent(harness);
    await paymentGateway.detachMethod(input.providerRef);
    expect(await paymentGateway.confirm(intentId)).toEqual({ refusalReason: expect.any(String) });
  });

  testWith('createVerificationCard', 'a verification step is a status that cancel ends', async () => {
    const { intentId } = await createTestIntent(harness, harness.createVerificationCard);
    await paymentGateway.confirm(intentId);
    expect(await readStatus(intentId)).toBe('requires-verification');
    await paymentGateway.cancel(intentId);
    expect(await readStatus(intentId)).toBe('cancelled');
  });

  testWith('retryDeclinedIntent', 'a declined intent cannot succeed once it is cancelled', async () => {
    const intent = await createTestIntent(harness, harness.createDeclinedCard);
    await paymentGateway.confirm(intent.intentId);
    await paymentGateway.cancel(intent.intentId);
    await harness.retryDeclinedIntent(intent);
    expect(await readStatus(intent.intentId)).toBe('cancelled');
  });

  testWith('disputeIntent', 'a dispute is reported with its reason', async () => {
    const intent = await createTestIntent(harness);
    await paymentGateway.confirm(intent.intentId);
    await harness.disputeIntent(intent);
    expect(await paymentGateway.getStatus(intent.intentId)).toMatchObject({
      status: 'succeeded',
      dispute: { reason: expect.any(String) },
    });
  });

  testWith('createIrrelevantRequest', 'a signed event that concerns no intent is parsed', async () => {
    expect(await paymentGateway.parseEvent(await harness.createIrrelevantRequest())).toEqual({});
  });

  testWith('hasClientTokens', 'an intent has a client token', async () => {
    expect(await createTestIntent(harness)).toMatchObject({ clientToken: expect.any(String) });
  });

  testWith('hasCardExpiry', 'a card has its expiry as a year and month', async () => {
    expect(
      await paymentGateway.attachMethod({ ...(await harness.createCard()), tenantId: 'tenant' }),
    ).toMatchObject({
      expiryMonth: expect.stringMatching(/^\d{4}-(0[1-9]|1[0-2])$/),
    });
  });
}

export function describePaymentGatewayContract(name, harness) {
  const { paymentGateway, createDeclinedCard } = harness;
  const createIntent = (createMethod) => createTestIntent(harness, createMethod);

  describe(`${name} PaymentGateway`, () => {
    test('a method cannot be attached to a second tenant', async () => {
      const { input } = await createIntent();
      expect(
        await paymentGateway.attachMethod({ providerRef: input.providerRef, tenantId: 'other' }),
      ).toBeNull();
    });

    test('one idempotency key yields one intent', async () => {
      const { input, intentId } = await createIntent();
      expect(await paymentGateway.createIntent(input)).toMatchObject({ intentId });
    });

    test('a key keeps its intent after the method is detached', async () => {
      const { input, intentId } = await createIntent();
      await paymentGateway.detachMethod(input.providerRef);
      expect(await paymentGateway.createIntent(input)).toMatchObject({ intentId });
    });

    test.each([
      [[], 'requires-confirmation'],
      [['confirm', 'confirm'], 'succeeded'],
      [['confirm', 'cancel'], 'succeeded'],
      [['cancel', 'cancel'], 'cancelled'],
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

    test('a declined intent can be cancelled, and is then unpaid', async () => {
      const { intentId } = await createIntent(createDeclinedCard);
      await paymentGateway.confirm(intentId);
      await paymentGateway.cancel(intentId);
      expect(['failed', 'cancelled']).toContain((await paymentGateway.getStatus(intentId)).status);
    });

    test('an unsigned event is not parsed', async () => {
      expect(await paymentGateway.parseEvent({ headers: {}, body: {} })).toBeNull();
    });

    describeOptionalBehaviours(harness);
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
