import { formatList, t } from '../../functions/domain/translation';

const TENANCY_MESSAGES = {
  currency: () => t('Your rent has no valid currency.'),
  rentAmountCents: () => t('Your monthly rent amount isn’t valid.'),
  dueDay: () => t('The day your rent is due isn’t valid.'),
};

const CHARGE_FIELD_NAMES = {
  amountCents: () => t('amount'),
  paidCents: () => t('amount paid'),
  dueDate: () => t('due date'),
  status: () => t('status'),
  tenancyId: () => t('tenancy'),
};

export const getInvalidDataTitle = () => t('Your landlord needs to fix your rent details');

function describeInvalidCharge({ label, status, invalidFields }) {
  if (status === 'partially_paid' && invalidFields.join() === 'paidCents') {
    return t(
      '{{label}} is marked as partly paid, with no valid amount. Ask your landlord for the remainder.',
      { label },
    );
  }
  const fieldNames = formatList(
    invalidFields.map((field) => CHARGE_FIELD_NAMES[field]()),
    'disjunction',
  );
  return t('{{label}} has no valid {{fieldNames}}, so it can’t be paid yet.', { label, fieldNames });
}

function describeInvalidHome(unit, property) {
  if (unit === null) return t('Your tenancy isn’t linked to a home.');
  if (property === null) return t('Your home isn’t linked to a property.');
  return property?.invalidFields.length > 0 ? t('Your property’s time zone isn’t valid.') : null;
}

/**
 * Describes the money data that the landlord must fix. `unit` and `property` are null if they do not exist, and
 * undefined while they load. Invalid charges and rent terms do not block the payment of valid charges.
 *
 * @returns {{messages: string[], isPaymentBlocked: boolean}}
 */
export function describeInvalidData({ tenancy, unit, property, invalidCharges }) {
  const homeMessage = describeInvalidHome(unit, property);
  return {
    messages: [
      homeMessage,
      ...tenancy.invalidFields.map((field) => TENANCY_MESSAGES[field]?.()),
      ...invalidCharges.map(describeInvalidCharge),
    ].filter(Boolean),
    isPaymentBlocked: homeMessage !== null || tenancy.invalidFields.includes('currency'),
  };
}
