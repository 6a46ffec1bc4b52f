import { parseISO } from 'date-fns/parseISO';
import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { formatFullDate, toCalendarDate } from '../../../functions/domain/calendarDate';
import { t } from '../../../functions/domain/translation';
import { Button, Field, Icon, Sheet, Text, Touchable, useInputStyle } from '../../components/ui';
import { useServices } from '../../context/AppContext';
import { useColors } from '../../context/AppearanceContext';

function PickerSheet({ title, onClose, onDone, children }) {
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      {children}
      <Button label={t('Use this date')} onPress={onDone} />
    </Sheet>
  );
}

/**
 * A form field whose value is a calendar date. The native picker opens at `suggestedDate` while it is empty.
 * A change also revalidates the field `dependentName`.
 */
export function DateField({ form, name, dependentName, label, suggestedDate }) {
  const { DatePicker } = useServices();
  const colors = useColors();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name, rules: { deps: dependentName } });
  const boxStyle = useInputStyle({ hasError: Boolean(error) });
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = useCallback(() => setIsOpen(false), []);
  const selectDate = useCallback((date) => onChange(toCalendarDate(date)), [onChange]);
  const text = value ? formatFullDate(value) : t('Choose a date');
  const shownDate = value || suggestedDate;

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function acceptShownDate() {
    onChange(shownDate);
    closePicker();
  }

  return (
    <Field label={label} error={error?.message}>
      <Touchable label={`${label}, ${text}`} onPress={openPicker} style={boxStyle}>
        <Icon name="calendar-outline" color="textSecondary" />
        <Text color={value ? 'text' : 'textSecondary'}>{text}</Text>
      </Touchable>
      {isOpen && (
        <DatePicker
          value={parseISO(shownDate)}
          accentColor={colors.primary}
          onSelect={selectDate}
          onClose={closePicker}
          renderInSheet={(picker) => (
            <PickerSheet title={label} onClose={closePicker} onDone={acceptShownDate}>
              {picker}
            </PickerSheet>
          )}
        />
      )}
    </Field>
  );
}
