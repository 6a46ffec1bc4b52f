import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { toCalendarDate } from '../../functions/domain/calendarDate';

export function PreviewDatePicker({ value, onSelect, renderInSheet }) {
  function handleChange({ target }) {
    if (isValid(parseISO(target.value))) onSelect(parseISO(target.value));
  }
  return renderInSheet(
    <input
      type="date"
      aria-label="Date"
      defaultValue={toCalendarDate(value)}
      onChange={handleChange}
      style={{ padding: 12, fontSize: 16 }}
    />,
  );
}
