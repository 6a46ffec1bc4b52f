import { formatMoney } from '../../functions/domain/money';
import { t } from '../../functions/domain/translation';
import { useTenancy } from '../context/AppContext';
import { useIsOffline } from '../hooks/useIsOffline';
import { Button, Column, Text } from './ui';

/** The balance card's button. It is disabled while `owedCents` is 0. */
export function PayButton({ owedCents, isEarly, onPress }) {
  const { currency } = useTenancy();
  const isOffline = useIsOffline();
  const amount = formatMoney(owedCents, currency);
  const payLabel = isEarly ? t('Pay {{amount}} early', { amount }) : t('Pay {{amount}}', { amount });
  return (
    <Column gap="sm">
      <Button
        label={owedCents > 0 ? payLabel : t('Select a charge to pay')}
        variant="accent"
        isDisabled={isOffline || owedCents === 0}
        onPress={onPress}
      />
      {isOffline && (
        <Text variant="secondary" color="onBrandSecondary" isCentered>
          {t('You need a connection to pay.')}
        </Text>
      )}
    </Column>
  );
}
