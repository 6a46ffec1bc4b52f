import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { useWatch } from 'react-hook-form';
import { toCalendarDate } from '../../../functions/domain/calendarDate';
import { t } from '../../../functions/domain/translation';
import { FormField } from '../../components/ui';
import { DateField } from './DateField';

export function PolicyFields({ form, suggestedStartDate }) {
  const startDate = useWatch({ control: form.control, name: 'startDate' }) || suggestedStartDate;
  return (
    <>
      <FormField
        form={form}
        name="insurer"
        nextName="policyNumber"
        label={t('Insurer')}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="policyNumber"
        label={t('Policy number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField
        form={form}
        name="startDate"
        dependentName="expiryDate"
        label={t('Start date')}
        suggestedDate={suggestedStartDate}
      />
      <DateField
        form={form}
        name="expiryDate"
        label={t('Expiry date')}
        suggestedDate={toCalendarDate(addYears(parseISO(startDate), 1))}
      />
    </>
  );
}
