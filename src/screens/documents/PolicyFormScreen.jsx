import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { toCalendarDate } from '../../../functions/domain/calendarDate';
import { getInsurancePath } from '../../../functions/domain/media';
import { createPolicySchema } from '../../../functions/domain/schemas';
import { Button, Column, FormField, ProgressBar, Screen, Text } from '../../components/ui';
import { useApi, useServices, useTenancy, useTenantStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useDraftAttachments, useDraftForm } from '../../hooks/useDraft';
import { useInsurancePolicy } from '../../hooks/useInsurancePolicy';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { showToast } from '../../services/toasts';
import { DateField } from './DateField';
import { PolicyFileField } from './PolicyFileField';

const policySchema = createPolicySchema();

const SAVE_MESSAGES = {
  'provider-not-configured': 'File uploads aren’t available yet. Send your policy to your landlord directly.',
};

export default function PolicyFormScreen() {
  const { haptics } = useServices();
  const api = useApi();
  const { uid, drafts, userFiles } = useTenantStores();
  const { closeScreen } = useScreenNavigation();
  const tenancyId = useTenancy().id;
  const today = useToday();
  const isOffline = useIsOffline();
  const currentPolicy = useInsurancePolicy().data;
  const draftKey = `policy:${tenancyId}`;
  const [attachment] = useDraftAttachments(draftKey);
  const form = useDraftForm(draftKey, policySchema, {
    insurer: currentPolicy?.insurer ?? '',
    policyNumber: '',
    startDate: '',
    expiryDate: '',
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const [progress, setProgress] = useState(0);

  const saveAction = useAction(
    async (fields) => {
      if (!attachment) return;
      const savedDraft = drafts.getDraft(draftKey);
      setProgress(0);
      await userFiles.uploadAttachment(attachment, getInsurancePath(uid, attachment.id), setProgress);
      await api.saveInsurancePolicy({ ...fields, tenancyId, uploadId: attachment.id });
      haptics.playSuccess();
      showToast('Policy saved');
      closeScreen();
      // The tenant may have reopened the form and edited it while the save was in flight.
      if (drafts.getDraft(draftKey) === savedDraft) await drafts.discardDraft(draftKey);
    },
    { messages: SAVE_MESSAGES },
  );

  const footer = (
    <>
      {saveAction.isPending && <ProgressBar label="Uploading policy" fraction={progress} />}
      <Button
        label="Save policy"
        isBusy={saveAction.isPending}
        isDisabled={isOffline}
        onPress={form.handleSubmit(saveAction.run)}
      />
      {(isOffline || currentPolicy) && (
        <Text variant="secondary" isCentered>
          {isOffline
            ? 'You need a connection to upload. What you enter is kept.'
            : 'Your old policy stays in Documents.'}
        </Text>
      )}
    </>
  );
  return (
    <Screen title={currentPolicy ? 'Replace policy' : 'Add policy'} footer={footer}>
      <Column gap="lg">
        <PolicyFileField
          draftKey={draftKey}
          attachment={attachment}
          error={form.formState.isSubmitted && !attachment ? 'Add a PDF or a photo of your policy.' : null}
        />
        <FormField
          form={form}
          name="insurer"
          nextName="policyNumber"
          label="Insurer"
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="policyNumber"
          label="Policy number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateField form={form} name="startDate" label="Start date" suggestedDate={today} />
        <DateField
          form={form}
          name="expiryDate"
          label="Expiry date"
          suggestedDate={toCalendarDate(addYears(parseISO(startDate || today), 1))}
        />
      </Column>
    </Screen>
  );
}
