import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatMoney } from '../../../../functions/domain/money';
import { LIMITS } from '../../../../functions/domain/schemas';
import { t } from '../../../../functions/domain/translation';
import { Button, Chips, ListRow, RadioRow, RowGroup, Sheet, Text, TextField } from '../../../components/ui';
import { useTenancy } from '../../../context/AppContext';
import { useToday } from '../../../hooks/useClock';
import { parseAmountField } from '../../../utils/amountField';
import { describeAutopayDay } from '../../../utils/autopayPresentation';
import {
  describeCardExpiry,
  formatMethodName,
  getMethodIcon,
  getMethodTypeLabel,
} from '../../../utils/paymentPresentation';

const DAY_OPTIONS = Array.from({ length: 28 }, (value, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

function LimitForm({ maxAmountCents, onSave }) {
  const { currency } = useTenancy();
  const [text, setText] = useState(maxAmountCents === null ? '' : formatMoney(maxAmountCents, currency));
  const [error, setError] = useState(null);

  function saveLimit() {
    const { cents, error: parseError } = parseAmountField(text, currency);
    if (parseError) setError(parseError);
    else if (cents > LIMITS.amountCents) {
      setError(
        t('That’s above the highest limit, {{amount}}. Leave it empty for no limit.', {
          amount: formatMoney(LIMITS.amountCents, currency),
        }),
      );
    } else onSave(cents);
  }

  return (
    <>
      <TextField
        label={t('Limit')}
        hint={t(
          'Above this, including any surcharge, we take nothing and tell you. Leave it empty for no limit.',
        )}
        error={error}
        value={text}
        onChangeText={setText}
        inputMode="decimal"
        returnKeyType="done"
        onSubmitEditing={saveLimit}
      />
      <Button label={t('Use this limit')} onPress={saveLimit} />
    </>
  );
}

/** The three settings and their sheets. `openSetting` names the open sheet, and `onChange` receives the changed fields. */
export function AutopaySettings({ settings, methods, openSetting, onOpenSetting, onChange }) {
  const navigation = useNavigation();
  const { currency, dueDay } = useTenancy();
  const today = useToday();
  const { methodId, dayOfMonth, maxAmountCents } = settings;
  const selectedMethod = methods.find(({ id }) => id === methodId);
  const getSheetProps = (name) => ({ isOpen: openSetting === name, onClose: () => onOpenSetting(null) });

  function applyChange(changes) {
    onOpenSetting(null);
    onChange(changes);
  }

  function openPaymentMethods() {
    onOpenSetting(null);
    navigation.navigate('PaymentMethods');
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={getMethodIcon(selectedMethod)}
          title={t('Method')}
          subtitle={formatMethodName(selectedMethod)}
          onPress={() => onOpenSetting('method')}
        />
        <ListRow
          icon="calendar-outline"
          title={t('Day of the month')}
          subtitle={describeAutopayDay(dayOfMonth)}
          onPress={() => onOpenSetting('day')}
        />
        <ListRow
          icon="hand-left-outline"
          title={t('Never take more than')}
          subtitle={maxAmountCents === null ? t('No limit') : formatMoney(maxAmountCents, currency)}
          onPress={() => onOpenSetting('limit')}
        />
      </RowGroup>
      <Sheet title={t('Method')} {...getSheetProps('method')}>
        <RowGroup role="radiogroup">
          {methods.map((method) => (
            <RadioRow
              key={method.id}
              icon={getMethodIcon(method)}
              title={formatMethodName(method)}
              subtitle={[getMethodTypeLabel(method), describeCardExpiry(method, today)?.label]
                .filter(Boolean)
                .join(' · ')}
              isSelected={method.id === methodId}
              onPress={() => applyChange({ methodId: method.id })}
            />
          ))}
        </RowGroup>
        <Button label={t('Add a method')} icon="add" variant="plain" onPress={openPaymentMethods} />
      </Sheet>
      <Sheet title={t('Day of the month')} {...getSheetProps('day')}>
        <RowGroup>
          <RadioRow
            title={describeAutopayDay(null)}
            subtitle={t('Rent is due on day {{day}}', { day: dueDay })}
            isSelected={dayOfMonth === null}
            onPress={() => applyChange({ dayOfMonth: null })}
          />
        </RowGroup>
        <Text variant="label">{t('Or choose a day')}</Text>
        <Chips
          label={t('Day of the month')}
          isGrid
          options={DAY_OPTIONS}
          value={dayOfMonth}
          onChange={(day) => applyChange({ dayOfMonth: day })}
        />
      </Sheet>
      <Sheet title={t('Never take more than')} {...getSheetProps('limit')}>
        <LimitForm
          maxAmountCents={maxAmountCents}
          onSave={(cents) => applyChange({ maxAmountCents: cents })}
        />
      </Sheet>
    </>
  );
}
