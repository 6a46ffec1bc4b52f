import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { addCalendarDays } from '../../../functions/domain/calendarDate';
import { isRenewalStart } from '../../../functions/domain/insurance';
import { createPolicySchema } from '../../../functions/domain/schemas';
import { t } from '../../../functions/domain/translation';
import { Button, Column, ProgressBar, Screen, Text } from '../../components/ui';
import { useServices, useTenancy, useTenantStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useDraftAttachments, useDraftForm } from '../../hooks/useDraft';
import { useInsurancePolicy } from '../../hooks/useInsurancePolicy';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { showToast } from '../../services/toasts';
import { PolicyFields } from './PolicyFields';
import { PolicyFileField } from './PolicyFileField';
import { useConfirmExpiry } from './useConfirmExpiry';
import { usePolicyWrites } from './usePolicyWrites';

const policySchema = createPolicySchema();

const getSaveMessages = () => ({
  'provider-not-configured': t(
    'File uploads aren’t available yet. Send your policy to your landlord directly.',
  ),
  'policy-replaced': t(
    'That file was saved earlier and has since been replaced. Choose it again to add it as a new policy.',
  ),
});

function describeSaveEffect({ current, renewal }, startDate, today) {
  if (!current) return null;
  if (!startDate) return t('Your old policy stays in Documents.');
  if (!isRenewalStart(current, startDate, today)) {
    return t('This replaces your policy now. The old one stays in Documents.');
  }
  return renewal
    ? t('This replaces the renewal you added earlier.')
    : t('Your current policy stays on file until this one starts.');
}

/** `route.params.isRenewal` sets the title and the suggested start date. The start date decides what is stored. */
export default function PolicyFormScreen({ route }) {
  const { haptics } = useServices();
  const { drafts } = useTenantStores();
  const { addPolicy } = usePolicyWrites();
  const confirmExpiry = useConfirmExpiry();
  const { closeScreen } = useScreenNavigation();
  const today = useToday();
  const isOffline = useIsOffline();
  const policies = useInsurancePolicy().data ?? {};
  const { current } = policies;
  const isRenewal = Boolean(route.params?.isRenewal && current?.expiryDate);
  const draftKey = `policy:${useTenancy().id}`;
  const [attachment] = useDraftAttachments(draftKey);
  const form = useDraftForm(draftKey, policySchema, {
    insurer: current?.insurer ?? '',
    policyNumber: '',
    startDate: '',
    expiryDate: '',
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const [progress, setProgress] = useState(null);

  const saveAction = useAction(
    async (fields) => {
      if (!attachment || !(await confirmExpiry(fields.expiryDate, current))) return;
      const savedDraft = drafts.getDraft(draftKey);
      setProgress(0);
      await addPolicy(fields, attachment, setProgress).finally(() => setProgress(null));
      haptics.playSuccess();
      showToast(t('Policy saved'));
      closeScreen();
      // The tenant may have reopened the form and edited it while the save was in flight.
      if (drafts.getDraft(draftKey) === savedDraft) await drafts.discardDraft(draftKey);
    },
    { messages: getSaveMessages() },
  );

  const note = isOffline
    ? t('You need a connection to upload. What you enter is kept.')
    : describeSaveEffect(policies, startDate, today);
  const footer = (
    <>
      {progress !== null && <ProgressBar label={t('Uploading policy')} fraction={progress} />}
      <Button
        label={t('Save policy')}
        isBusy={saveAction.isPending}
        isDisabled={isOffline}
        onPress={form.handleSubmit(saveAction.run)}
      />
      {note && (
        <Text variant="secondary" isCentered>
          {note}
        </Text>
      )}
    </>
  );
  const defaultTitle = current ? t('Replace policy') : t('Add policy');
  return (
    <Screen title={isRenewal ? t('Add renewal') : defaultTitle} footer={footer}>
      <Column gap="lg">
        <PolicyFileField
          draftKey={draftKey}
          attachment={attachment}
          error={form.formState.isSubmitted && !attachment ? t('Add a PDF or a photo of your policy.') : null}
        />
        <PolicyFields
          form={form}
          suggestedStartDate={isRenewal ? addCalendarDays(current.expiryDate, 1) : today}
        />
      </Column>
    </Screen>
  );
}
