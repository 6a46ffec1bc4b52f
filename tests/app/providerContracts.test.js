import { waitFor } from '@testing-library/react-native';
import { TEST_CREDIT_CARD, TEST_VERIFICATION_CARD } from '../../dev/fakes/testCards';
import { createTestServices } from '../support/app/lifecycle';
import { manager } from '../support/app/manager';
import { addCacheFile } from '../support/app/phone';

// The app side of any provider must pass these. `manager` holds the matching server side.

let services;

beforeEach(() => {
  services = createTestServices();
});

/** Operates the provider's sheet: enters `details`, or dismisses it for null. */
const finishSheet = (details) => services.paymentGateway.sheetStore.getState().resolve(details);

describe('MediaStore', () => {
  const createPath = () => `tenants/contract/photos/${services.createId()}.jpg`;
  const uploadFile = (path) =>
    services.mediaStore.upload({ uri: addCacheFile('photo'), mimeType: 'image/jpeg' }, path);

  test('an upload downloads unchanged from its URL', async () => {
    const path = createPath();
    await uploadFile(path);
    expect(await (await fetch(await services.mediaStore.getUrl(path))).text()).toBe('photo');
  });

  test('a removed file is gone for the server too', async () => {
    const { url } = await uploadFile(createPath());
    await services.mediaStore.remove(url);
    expect(await manager.mediaStore.read(url)).toBeNull();
  });
});

describe('PaymentGateway', () => {
  test('a dismissed sheet resolves to null', async () => {
    const result = services.paymentGateway.linkBank();
    finishSheet(null);
    expect(await result).toBeNull();
  });

  async function createIntent(cardDetails) {
    const card = services.paymentGateway.addCard();
    finishSheet(cardDetails);
    return manager.paymentGateway.createIntent({
      ...(await card),
      idempotencyKey: services.createId(),
      amountCents: 100,
      currency: 'USD',
    });
  }

  test('the app can confirm an intent that the server created for its card', async () => {
    const { intentId, clientToken } = await createIntent(TEST_CREDIT_CARD);
    await services.paymentGateway.confirm(intentId, clientToken);
    expect(await services.paymentGateway.getStatus(intentId)).toMatchObject({ status: 'succeeded' });
  });

  test.each([
    ['completed', true, 'succeeded'],
    ['dismissed', null, 'requires-verification'],
  ])('confirm resolves after a verification step that is %s', async (_, sheetResult, status) => {
    const { intentId, clientToken } = await createIntent(TEST_VERIFICATION_CARD);
    const confirmation = services.paymentGateway.confirm(intentId, clientToken);
    await waitFor(() => expect(services.paymentGateway.sheetStore.getState().isOpen).toBe(true));
    finishSheet(sheetResult);
    await confirmation;
    expect(await services.paymentGateway.getStatus(intentId)).toMatchObject({ status });
  });
});

describe('PushService', () => {
  const push = { title: 'Title', body: 'Body', channelId: 'repairs', data: { path: 'home' } };

  test('a registered device receives a push', async () => {
    const handler = jest.fn();
    const unsubscribe = services.pushService.onReceive(handler);
    await manager.pushService.send([{ token: await services.pushService.register() }], push);
    await waitFor(() =>
      expect(handler).toHaveBeenCalledWith(expect.objectContaining({ title: 'Title', data: push.data })),
    );
    unsubscribe();
  });

  test('an unregistered token is reported as dead', async () => {
    const token = await services.pushService.register();
    await services.pushService.unregister();
    expect(await manager.pushService.send([{ token }], push)).toEqual({ deadTokens: [token] });
  });
});
