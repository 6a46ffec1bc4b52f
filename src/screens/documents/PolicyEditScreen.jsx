import { POLICY_FIELD_NAMES } from '../../../functions/domain/insurance';
import { createPolicySchema } from '../../../functions/domain/schemas';
import { t } from '../../../functions/domain/translation';
import { Button, Column, ErrorBanner, Screen, Text } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showToast } from '../../services/toasts';
import { PolicyFields } from './PolicyFields';
import { useConfirmExpiry } from './useConfirmExpiry';
import { usePolicyWrites } from './usePolicyWrites';

const policySchema = createPolicySchema();

/** `route.params.policy` is a snapshot, so the form keeps its text if another phone replaces the policy. */
export default function PolicyEditScreen({ route }) {
  const { policy } = route.params;
  const { editPolicy } = usePolicyWrites();
  const confirmExpiry = useConfirmExpiry();
  const today = useToday();
  const isOffline = useIsOffline();
  const form = useValidatedForm(
    policySchema,
    Object.fromEntries(POLICY_FIELD_NAMES.map((name) => [name, policy[name] ?? ''])),
  );
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const saveAction = useAction(
    async (fields) => {
      if (fields.expiryDate !== policy.expiryDate && !(await confirmExpiry(fields.expiryDate))) return;
      await editPolicy(policy.documentId, fields);
      showToast(t('Changes saved'));
      leaveScreen();
    },
    { isErrorInline: true },
  );

  const footer = (
    <>
      <ErrorBanner message={saveAction.errorMessage} />
      <Button
        label={t('Save changes')}
        isBusy={saveAction.isPending}
        isDisabled={isOffline}
        onPress={form.handleSubmit(saveAction.run)}
      />
      {isOffline && (
        <Text variant="secondary" isCentered>
          {t('You need a connection to save.')}
        </Text>
      )}
    </>
  );
  return (
    <Screen title={t('Edit details')} footer={footer}>
      <Column gap="lg">
        <PolicyFields form={form} suggestedStartDate={today} />
      </Column>
    </Screen>
  );
}
