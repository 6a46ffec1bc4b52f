import { TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { expectText, fillFields, findControl, pressControl } from '../support/app/controls';
import { launchApp, waitForSync } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { phone } from '../support/app/phone';

test('a tenant whose phone is in Spanish joins, reports a repair and pays', async () => {
  phone.languageCodes = ['es'];
  const invite = await manager.createInvite();
  const { tenancyId } = invite;
  launchApp();

  await pressControl('Unirse con invitación');
  await fillFields({ 'Código de invitación': invite.code });
  await pressControl('Continuar');
  await pressControl('Sí, es mi vivienda');
  await fillFields({ 'Nombre completo': 'Ana Ruiz', Contraseña: 'una contraseña larga' });
  await pressControl('Crear cuenta');
  await expectText('Su propietario');
  await waitForSync();
  const { tenantId: uid } = await manager.readRecord(`tenancies/${tenancyId}`);
  expect(await manager.readRecord(`tenants/${uid}`)).toMatchObject({ language: 'es' });

  await pressControl('Nueva solicitud');
  await pressControl('Plomería');
  await fillFields({ Título: 'Gotea el fregadero', Descripción: 'Sale agua del tubo de la cocina.' });
  await pressControl('Enviar solicitud');
  await findControl('Escribir a su administrador');
  expect(await waitForRecords('maintenanceRequests', { tenancyId })).toMatchObject([
    { title: 'Gotea el fregadero', category: 'plumbing' },
  ]);
  await pressControl('Atrás');

  const tenant = { ...invite, uid };
  await manager.addPaymentMethod(tenant, TEST_CREDIT_CARD);
  await manager.addCharge(tenant, { label: 'Renta de marzo' });
  await pressControl('Pagar $1,200.00');
  await pressControl('Confirmar $1,235.10');
  await expectText('Pago recibido');
  expect(await manager.listRecords('payments', { tenancyId })).toHaveLength(1);
});
