import { sumRemainingCents } from '../../functions/domain/charges';
import { formatMoney } from '../../functions/domain/money';
import { useTenancy } from '../context/AppContext';
import { useIsOffline } from '../hooks/useIsOffline';
import { Button, Column, Text } from './ui';

/** The balance card's button, which names the amount of `charges` and passes their ids to `onPress`. */
export function PayButton({ charges, onPress }) {
  const { currency } = useTenancy();
  const isOffline = useIsOffline();
  const label =
    charges.length > 0
      ? `Pay ${formatMoney(sumRemainingCents(charges), currency)}`
      : 'Select a charge to pay';
  return (
    <Column gap="sm">
      <Button
        label={label}
        variant="accent"
        isDisabled={isOffline || charges.length === 0}
        onPress={() => onPress(charges.map(({ id }) => id))}
      />
      {isOffline && (
        <Text variant="secondary" color="onBrandSecondary" isCentered>
          You need a connection to pay.
        </Text>
      )}
    </Column>
  );
}
