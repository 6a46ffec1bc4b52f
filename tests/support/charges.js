import { parseRecord } from '../../functions/domain/records';

/** Returns a parsed charge of $1,200.00, as the app and the server read one. */
export function createCharge(id, dueDate, fields) {
  const data = { id, tenancyId: 'home', label: id, amountCents: 120_000, dueDate, status: 'open', ...fields };
  return parseRecord('charges', data);
}

export function createTenancy(fields) {
  const data = {
    id: 'home',
    status: 'active',
    rentAmountCents: 120_000,
    currency: 'USD',
    dueDay: 1,
    ...fields,
  };
  return parseRecord('tenancies', data);
}
