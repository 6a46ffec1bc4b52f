import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../../functions/domain/translation';
import { Button, Column, TextField } from '../../components/ui';

/** Switches between the full amount and a typed part. `onChange` receives the text, or null for the full amount. */
export function PartAmountField({ review, onChange }) {
  const { partPaymentsEnabled, partText, partError, owedCents, currency } = review;
  if (partText === null) {
    if (!partPaymentsEnabled) return null;
    return (
      <Button
        label={t('Pay part of this')}
        icon="create-outline"
        variant="outline"
        onPress={() => onChange('')}
      />
    );
  }
  const owedAmount = formatMoney(owedCents, currency);
  return (
    <Column gap="xs">
      <TextField
        label={t('Amount to pay')}
        hint={t('Up to {{amount}}. It goes to the oldest charge first.', { amount: owedAmount })}
        error={partError}
        value={partText}
        onChangeText={onChange}
        autoFocus={partText === ''}
        maxLength={15}
        inputMode="decimal"
        returnKeyType="done"
      />
      <Button
        label={t('Pay the full {{amount}}', { amount: owedAmount })}
        variant="plain"
        onPress={() => onChange(null)}
      />
    </Column>
  );
}
