import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { getCatalogue } from '../../../functions/domain/translation';

/** Android's picker is a dialog of its own. The iOS picker is inline, so `renderInSheet` presents it. */
export default function NativeDatePicker({ value, accentColor, onSelect, onClose, renderInSheet }) {
  // The Android dialog reopens, and loses its selection, whenever a handler's identity changes.
  const handleValueChange = useCallback(
    (event, date) => {
      if (Platform.OS === 'android') onClose();
      onSelect(date);
    },
    [onClose, onSelect],
  );
  const picker = (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      locale={getCatalogue().intlLocale}
      accentColor={accentColor}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
  return Platform.OS === 'ios' ? renderInSheet(picker) : picker;
}
