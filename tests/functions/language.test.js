import { randomUUID } from 'node:crypto';
import { TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { formatChargeLabel } from '../../functions/domain/chargeLabels';
import { parseRecord } from '../../functions/domain/records';
import { withLanguage } from '../../functions/domain/translation';
import { sendQueuedPush } from '../../functions/services/notifications/queuedNotifications';
import { createAutopayTenant } from '../support/autopay';
import { createBackend } from '../support/backend';

// Thursday 10:00 in the property's zone, America/New_York.
const VISIT_TIME = Date.parse('2027-02-25T15:00Z');

let backend;

beforeEach(() => {
  backend = createBackend();
});

async function setSpanish(tenant) {
  await backend.updateRecord(`tenants/${tenant.uid}`, { language: 'es' });
  return tenant;
}

async function listPushes(token) {
  await backend.deliverTriggers();
  return backend.pushService.listPushes(token);
}

describe('a tenant whose language is Spanish', () => {
  let tenant;
  let token;

  beforeEach(async () => {
    tenant = await setSpanish(await backend.createTenant());
    token = await backend.registerDevice(tenant);
    await backend.collectEvents();
  });

  test('gets a Spanish push with the manager’s label unchanged', async () => {
    await backend.addCharge(tenant);
    expect(await listPushes(token)).toMatchObject([{ title: 'Nuevo cargo: Rent' }]);
  });

  test('gets an inbox row with a Spanish date', async () => {
    await backend.addCharge(tenant, { amountCents: 5000, dueDate: '2027-04-01' });
    const [row] = await backend.readInbox(tenant);
    expect(row.body).toMatch(/^El monto de \$50\.00 vence el jue.* 1 .*abr/);
  });

  test('gets Spanish while an English recipient of the same change gets English', async () => {
    const neighbor = await backend.createTenant({ propertyId: tenant.propertyId });
    await backend.updateRecord(`landlordContacts/${tenant.propertyId}`, { phone: '555 0100' });
    expect(await backend.readInbox(tenant)).toMatchObject([
      { body: 'Los datos nuevos están en la pestaña Inicio.' },
    ]);
    expect(await backend.readInbox(neighbor)).toMatchObject([
      { body: 'The new details are on your Home tab.' },
    ]);
  });

  test('gets the push of an already queued row with its stored text', async () => {
    const text = { title: 'Autopay is coming up', body: 'We’ll take $1,200.00.' };
    await backend.firestore.doc('notifications/queued').set({
      ...text,
      tenantId: tenant.uid,
      tenancyId: tenant.tenancyId,
      kind: 'payments',
      path: 'autopay',
      readAt: null,
      hasPushFailed: true,
    });
    await sendQueuedPush(backend, 'queued');
    expect(await listPushes(token)).toMatchObject([text]);
  });

  describe('with a scheduled visit', () => {
    let requestId;
    const listMessages = (senderRole) =>
      backend.listRecords(`maintenanceRequests/${requestId}/messages`, { senderRole });

    beforeEach(async () => {
      requestId = await backend.addRequest(tenant);
      await backend.collectEvents();
      await backend.advanceRequest(requestId, 'scheduled', VISIT_TIME);
      await backend.deliverTriggers();
    });

    test('has a system message with its event and an English body', async () => {
      expect(await listMessages('system')).toMatchObject([
        {
          body: 'Scheduled for Thu, Feb 25 at 10:00 AM',
          event: { type: 'status-changed', status: 'scheduled', visitTime: '2027-02-25T10:00' },
        },
      ]);
    });

    test('is told of the visit in Spanish', async () => {
      expect(await listPushes(token)).toMatchObject([
        { body: expect.stringMatching(/^Programada para el jue.*10:00/) },
      ]);
    });

    test('has a change’s event and English body in the request’s preview', async () => {
      const changes = { isUrgent: true };
      await backend.callFunction(tenant, 'changeRequest', { requestId, changeId: randomUUID(), changes });
      await backend.deliverTriggers();
      expect((await backend.readRecord(`maintenanceRequests/${requestId}`)).lastMessage).toMatchObject({
        body: 'This is now urgent.',
        event: { type: 'request-changed', changes },
      });
    });
  });
});

test('an autopay notice is queued in Spanish', async () => {
  const payer = await setSpanish(await createAutopayTenant(backend));
  await backend.updateRecord(`paymentSettings/${payer.propertyId}`, { onlineEnabled: false });
  expect(await backend.readInbox(payer, /en pausa/)).toHaveLength(1);
});

describe('a Spanish payer', () => {
  let payer;

  beforeEach(async () => {
    payer = await setSpanish(await backend.createPayer(TEST_CREDIT_CARD));
    await backend.payCharge(payer);
    await backend.deliverTriggers();
  });

  test('gets a Spanish receipt', async () => {
    const [receipt] = await backend.listRecords('documents', { kind: 'receipt' });
    const html = String(await backend.mediaStore.read(receipt.fileUrl));
    expect(html).toContain('Recibo de pago');
    expect(html).toContain('Recargo por tarjeta');
  });

  test('has an overpayment credit that is stored in English and shown in Spanish', async () => {
    const chargePath = `charges/${payer.chargeId}`;
    await backend.updateRecord(chargePath, { amountCents: 100_000 });
    await backend.deliverTriggers();
    await backend.firestore.doc(chargePath).delete();
    await backend.deliverTriggers();
    const [credit] = await backend.listRecords('charges', { overpaidChargeId: payer.chargeId });
    expect(credit.label).toBe('Overpayment of March rent');
    expect(withLanguage('es', () => formatChargeLabel(parseRecord('charges', credit)))).toBe(
      'Pago en exceso de March rent',
    );
  });
});
