import { DEFAULT_LANGUAGE, t, withLanguage } from './translation.js';

const formatOverpaymentLabel = (label) => t('Overpayment of {{label}}', { label });

/** Returns the stored label fields of a credit for overpaying the charge named `overpaidLabel`. */
export const createOverpaymentLabelFields = (overpaidLabel) => ({
  label: withLanguage(DEFAULT_LANGUAGE, () => formatOverpaymentLabel(overpaidLabel)),
  overpaidLabel,
});

/** Returns the label fields that a payment's item copies from its charge. */
export const getLabelFields = ({ label, overpaidLabel }) => ({
  label,
  ...(overpaidLabel && { overpaidLabel }),
});

/** Returns the label of a charge or a payment's item. Translates only a generated label that no manager has edited. */
export function formatChargeLabel({ label, overpaidLabel }) {
  const isGenerated = overpaidLabel && label === createOverpaymentLabelFields(overpaidLabel).label;
  return isGenerated ? formatOverpaymentLabel(overpaidLabel) : label;
}
