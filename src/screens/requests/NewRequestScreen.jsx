import { useController } from 'react-hook-form';
import { useStore } from 'zustand';
import { LIMITS } from '../../../functions/domain/schemas';
import { truncateText } from '../../../functions/domain/text';
import { EmergencyBanner } from '../../components/EmergencyBanner';
import {
  Banner,
  Button,
  Column,
  FormField,
  HeaderButton,
  RowGroup,
  Screen,
  SwitchRow,
  Text,
} from '../../components/ui';
import { useServices, useTenancy, useTenantStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useDraftForm } from '../../hooks/useDraft';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { showToast } from '../../services/toasts';
import { requestFormSchema } from '../../utils/formSchemas';
import { CategoryField } from './CategoryField';
import { OpenFollowUpBanner } from './OpenFollowUpBanner';
import { PhotosField } from './PhotosField';

const BLANK_FIELDS = {
  category: '',
  title: '',
  description: '',
  preferredTime: '',
  entryAllowed: false,
  isUrgent: false,
};

const DISCARD_PROMPT = {
  title: 'Discard this draft?',
  message: 'What you wrote and its photos will be removed.',
  confirmLabel: 'Discard draft',
  cancelLabel: 'Keep editing',
};

function getFollowUpFields({ category, title, description, entryAllowed, preferredTime }) {
  return {
    ...BLANK_FIELDS,
    category,
    entryAllowed,
    title: truncateText(`Still not fixed: ${title.replace(/^Still not fixed: /, '')}`, LIMITS.titleLength),
    description: truncateText(
      `The problem is still there. I first reported: ${description}`,
      LIMITS.descriptionLength,
    ),
    preferredTime: preferredTime ?? '',
  };
}

function SwitchField({ form, name, ...props }) {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  return <SwitchRow value={value} onChange={onChange} {...props} />;
}

export default function NewRequestScreen({ route }) {
  const previousRequest = route.params?.previousRequest;
  const { haptics } = useServices();
  const { drafts, outbox } = useTenantStores();
  const { closeScreen, replaceScreen } = useScreenNavigation();
  const tenancy = useTenancy();
  const askConfirmation = useConfirm();
  const isOffline = useIsOffline();
  const draftKey = `request:${tenancy.id}:${previousRequest?.id ?? 'new'}`;
  const hasDraft = useStore(drafts, (state) => Boolean(state.drafts[draftKey]));
  const form = useDraftForm(
    draftKey,
    requestFormSchema,
    previousRequest ? getFollowUpFields(previousRequest) : BLANK_FIELDS,
  );

  const sendAction = useAction(async (values) => {
    const { id, attachments } = drafts.getDraft(draftKey);
    const fields = {
      ...values,
      preferredTime: values.preferredTime || null,
      previousRequestId: previousRequest?.id ?? null,
    };
    await outbox.enqueueItem({
      kind: 'request',
      id,
      tenancyId: tenancy.id,
      fields,
      attachments,
    });
    await drafts.releaseDraft(draftKey);
    haptics.playTap();
    replaceScreen('RequestDetail', { requestId: id });
  });

  // The first problem may be scrolled out of view.
  const showFirstError = (errors) =>
    showToast((errors.category ?? Object.values(errors)[0]).message, { isError: true });

  async function discardDraft() {
    if (!(await askConfirmation(DISCARD_PROMPT))) return;
    await drafts.discardDraft(draftKey);
    closeScreen();
  }

  return (
    <Screen
      title={previousRequest ? 'Follow-up request' : 'New request'}
      subtitle={hasDraft ? 'Draft saved on this phone' : 'Saves as you type'}
      action={
        hasDraft && <HeaderButton icon="trash-outline" label="Discard this draft" onPress={discardDraft} />
      }
      footer={
        <>
          <Button
            label="Send request"
            isBusy={sendAction.isPending}
            onPress={form.handleSubmit(sendAction.run, showFirstError)}
          />
          {isOffline && (
            <Text variant="secondary" isCentered>
              You’re offline. It will send when you’re connected.
            </Text>
          )}
        </>
      }
    >
      <Column gap="lg">
        <EmergencyBanner />
        {previousRequest && (
          <Banner tone="info" icon="link-outline" message={`Linked to “${previousRequest.title}”`} />
        )}
        {previousRequest && <OpenFollowUpBanner previousRequest={previousRequest} />}
        <CategoryField form={form} />
        <FormField
          form={form}
          name="title"
          nextName="description"
          label="Title"
          placeholder="A few words about the problem"
        />
        <FormField
          form={form}
          name="description"
          label="Description"
          placeholder="Where is it, and when did it start?"
          multiline
        />
        <PhotosField draftKey={draftKey} />
        <RowGroup>
          <SwitchField form={form} name="entryAllowed" title="OK to enter if I’m out" />
          <SwitchField
            form={form}
            name="isUrgent"
            title="Urgent"
            subtitle="No heat, no water, or damage that’s spreading"
          />
        </RowGroup>
        <FormField
          form={form}
          name="preferredTime"
          label="Preferred time (optional)"
          placeholder="For example, weekday mornings"
        />
      </Column>
    </Screen>
  );
}
