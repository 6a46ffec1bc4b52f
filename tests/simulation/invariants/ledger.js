import { sumBy } from '../model.js';

export const isIntentTaken = ({ status }) => ['processing', 'succeeded'].includes(status);

/** Returns what the manager's checks and the items of `payments` apply to the charge. */
export function sumAppliedCents({ model }, chargeId, payments) {
  const items = payments
    .filter(({ source }) => source !== 'landlord')
    .flatMap((payment) => payment.items)
    .filter((item) => item.chargeId === chargeId);
  return (model.checkCentsByChargeId.get(chargeId) ?? 0) + sumBy(items, ({ amountCents }) => amountCents);
}
