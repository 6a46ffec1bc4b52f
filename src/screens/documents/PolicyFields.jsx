import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { useWatch } from 'react-hook-form';
import { toCalendarDate } from '../../../functions/domain/calendarDate';
import { FormField } from '../../components/ui';
import { DateField } from './DateField';

export function PolicyFields({ form, suggestedStartDate }) {
  const startDate = useWatch({ control: form.control, name: 'startDate' }) || suggestedStartDate;
  return (
    <>
      <FormField form={form} name="insurer" nextName="policyNumber" label="Insurer" autoCapitalize="words" />
      <FormField
        form={form}
        name="policyNumber"
        label="Policy number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField
        form={form}
        name="startDate"
        dependentName="expiryDate"
        label="Start date"
        suggestedDate={suggestedStartDate}
      />
      <DateField
        form={form}
        name="expiryDate"
        label="Expiry date"
        suggestedDate={toCalendarDate(addYears(parseISO(startDate), 1))}
      />
    </>
  );
}
