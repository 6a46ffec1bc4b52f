import * as v from 'valibot';

const paymentSettingsSchema = v.fallback(
  v.object({
    onlineEnabled: v.boolean(),
    cardSurchargePercent: v.nullish(v.pipe(v.number(), v.minValue(0), v.maxValue(5)), 0),
    cardSurchargeFixedCents: v.nullish(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0),
    partPaymentsEnabled: v.fallback(v.boolean(), false),
  }),
  { onlineEnabled: false, cardSurchargePercent: 0, cardSurchargeFixedCents: 0, partPaymentsEnabled: false },
);

/** Missing or malformed settings read as online payments off, so that no wrong surcharge is charged. */
export const parsePaymentSettings = (data) => v.parse(paymentSettingsSchema, data);
