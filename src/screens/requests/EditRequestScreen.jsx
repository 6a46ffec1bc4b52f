import { useState } from 'react';
import { t } from '../../../functions/domain/translation';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Column, FormField, RowGroup, Screen, Text } from '../../components/ui';
import { useApi } from '../../context/AppContext';
import { useHomeRecord } from '../../hooks/useHomeRecord';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showToast } from '../../services/toasts';
import { requestChangeFormSchema } from '../../utils/formSchemas';
import { ChangeFooter } from './ChangeFooter';
import { SwitchField } from './SwitchField';
import { useRequestChange } from './useRequestChange';

const getTitle = () => t('Edit request');

function EditRequestForm({ request }) {
  const api = useApi();
  const { entryAllowed, isUrgent, preferredTime } = request;
  const form = useValidatedForm(requestChangeFormSchema, {
    entryAllowed,
    isUrgent,
    preferredTime: preferredTime ?? '',
  });
  const { isDirty, dirtyFields } = form.formState;
  const leaveScreen = useLeaveGuard(isDirty);
  // A failed attempt may have been applied, so its fields are sent again even if they were reverted.
  const [sentFields, setSentFields] = useState({});

  const saveAction = useRequestChange(request, {
    sendChange: (changes, changeId) => api.changeRequest({ requestId: request.id, changeId, changes }),
    isApplied: (record, changes) => Object.entries(changes).every(([name, value]) => record[name] === value),
    onApplied() {
      showToast(t('Changes sent to your manager'));
      leaveScreen();
    },
  });

  function saveChanges(values) {
    const entries = Object.entries(values).filter(([name]) => dirtyFields[name] || name in sentFields);
    if (entries.length === 0) return leaveScreen();
    const changes = Object.fromEntries(entries);
    setSentFields(changes);
    return saveAction.run(changes);
  }

  return (
    <Screen
      title={getTitle()}
      subtitle={request.title}
      footer={
        <ChangeFooter
          label={t('Save changes')}
          action={saveAction}
          onSubmit={form.handleSubmit(saveChanges)}
        />
      }
    >
      <Column gap="lg">
        <RowGroup>
          <SwitchField form={form} name="entryAllowed" title={t('OK to enter if I’m out')} />
          <SwitchField
            form={form}
            name="isUrgent"
            title={t('Urgent')}
            subtitle={t('No heat, no water, or damage that’s spreading')}
          />
        </RowGroup>
        <FormField
          form={form}
          name="preferredTime"
          label={t('Preferred time (optional)')}
          placeholder={t('For example, weekday mornings')}
        />
        <Text variant="secondary">{t('Your manager sees what you change as a message from you.')}</Text>
      </Column>
    </Screen>
  );
}

export default function EditRequestScreen({ route }) {
  const result = useHomeRecord('maintenanceRequests', route.params.requestId);
  if (result.data) return <EditRequestForm request={result.data} />;
  return (
    <RecordPlaceholder result={result} title={getTitle()} recordKind="request" shapes={['row', 'row']} />
  );
}
