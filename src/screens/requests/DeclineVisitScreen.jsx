import { useState } from 'react';
import { getVisitTime } from '../../../functions/domain/requests';
import { t } from '../../../functions/domain/translation';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Banner, Column, FormField, Screen, Text } from '../../components/ui';
import { useApi } from '../../context/AppContext';
import { useHomeClock } from '../../hooks/useClock';
import { useHomeRecord } from '../../hooks/useHomeRecord';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showToast } from '../../services/toasts';
import { declineVisitFormSchema } from '../../utils/formSchemas';
import { ChangeFooter } from './ChangeFooter';
import { useRequestChange } from './useRequestChange';

const getTitle = () => t('Ask for a new time');

/** The form refers to `initialVisitTime` until the tenant selects the rescheduled visit. */
function DeclineVisitForm({ request, initialVisitTime }) {
  const api = useApi();
  const clock = useHomeClock();
  const form = useValidatedForm(declineVisitFormSchema, { availableTimes: '' });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const [scheduledFor, setScheduledFor] = useState(initialVisitTime);
  const currentVisitTime = getVisitTime(request);

  const declineAction = useRequestChange(request, {
    sendChange: (change, changeId) => api.declineVisit({ requestId: request.id, changeId, ...change }),
    isApplied: ({ declinedVisit }, change) =>
      declinedVisit?.scheduledFor === change.scheduledFor &&
      declinedVisit.availableTimes === change.availableTimes,
    onApplied() {
      showToast(t('We’ve asked your manager for a new time'));
      leaveScreen();
    },
  });
  const submitForm = form.handleSubmit((values) => declineAction.run({ ...values, scheduledFor }));

  function selectCurrentVisit() {
    declineAction.clearError();
    setScheduledFor(currentVisitTime);
  }

  return (
    <Screen
      title={getTitle()}
      subtitle={request.title}
      footer={<ChangeFooter label={t('Send to manager')} action={declineAction} onSubmit={submitForm} />}
    >
      <Column gap="lg">
        {currentVisitTime && currentVisitTime !== scheduledFor && (
          <Banner
            tone="info"
            icon="calendar-outline"
            message={t('Your manager moved the visit to {{time}}.', {
              time: clock.formatVisitTime(currentVisitTime),
            })}
            actionLabel={t('I can’t make that either')}
            onPress={selectCurrentVisit}
          />
        )}
        <Column gap="xs">
          <Text variant="heading">
            {t('Can’t make {{time}}?', { time: clock.formatVisitTime(scheduledFor) })}
          </Text>
          <Text color="textSecondary">{t('The visit stays booked until your manager moves it.')}</Text>
        </Column>
        <FormField
          form={form}
          name="availableTimes"
          label={t('Times that suit you')}
          placeholder={t('For example, Thursday after 3 or Friday morning')}
          multiline
        />
      </Column>
    </Screen>
  );
}

export default function DeclineVisitScreen({ route }) {
  const { requestId, scheduledFor } = route.params;
  const result = useHomeRecord('maintenanceRequests', requestId);
  if (result.data) return <DeclineVisitForm request={result.data} initialVisitTime={scheduledFor} />;
  return (
    <RecordPlaceholder result={result} title={getTitle()} recordKind="request" shapes={['row', 'row']} />
  );
}
