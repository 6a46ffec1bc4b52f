import { LIMITS } from '../../../functions/domain/schemas';
import { truncateText } from '../../../functions/domain/text';
import { t } from '../../../functions/domain/translation';
import { EmergencyRow } from '../../components/EmergencyRow';
import { Banner, FormField, RowGroup } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { requestFormSchema } from '../../utils/formSchemas';
import { CategoryField } from './CategoryField';
import { OpenFollowUpBanner } from './OpenFollowUpBanner';
import { PhotosField } from './PhotosField';
import { RequestFormFrame } from './RequestFormFrame';
import { SwitchField } from './SwitchField';
import { useRequestForm } from './useRequestForm';

const BLANK_FIELDS = {
  category: '',
  title: '',
  description: '',
  preferredTime: '',
  entryAllowed: false,
  isUrgent: false,
};

function getFollowUpFields({ category, title, description, entryAllowed, preferredTime, previousRequestId }) {
  // A follow-up's title is reused as is, so that prefixes do not accumulate along a chain.
  const followUpTitle = previousRequestId ? title : t('Still not fixed: {{title}}', { title });
  return {
    ...BLANK_FIELDS,
    category,
    entryAllowed,
    title: truncateText(followUpTitle, LIMITS.titleLength),
    description: truncateText(
      t('The problem is still there. I first reported: {{description}}', { description }),
      LIMITS.descriptionLength,
    ),
    preferredTime: preferredTime ?? '',
  };
}

export default function NewRequestScreen({ route, navigation }) {
  const previousRequest = route.params?.previousRequest;
  const tenancy = useTenancy();
  const hasTenancyEnded = tenancy.status === 'ended';
  const requestForm = useRequestForm({
    draftKey: `request:${tenancy.id}:${previousRequest?.id ?? 'new'}`,
    schema: requestFormSchema,
    defaultValues: previousRequest ? getFollowUpFields(previousRequest) : BLANK_FIELDS,
    toRequestFields: (values) => ({
      ...values,
      preferredTime: values.preferredTime || null,
      previousRequestId: previousRequest?.id ?? null,
    }),
  });
  const { form, draftKey } = requestForm;

  return (
    <RequestFormFrame
      requestForm={requestForm}
      title={previousRequest ? t('Follow-up request') : t('New request')}
      sendLabel={t('Send request')}
      isSendDisabled={hasTenancyEnded}
    >
      {hasTenancyEnded && (
        <Banner
          message={t('This tenancy has ended, so you can’t report repairs.')}
          actionLabel={t('Ask a question instead')}
          onPress={() => navigation.navigate('AskQuestion')}
        />
      )}
      {previousRequest && (
        <Banner
          tone="info"
          icon="link-outline"
          message={t('Linked to “{{title}}”', { title: previousRequest.title })}
        />
      )}
      {previousRequest && <OpenFollowUpBanner previousRequest={previousRequest} />}
      <CategoryField form={form} />
      <RowGroup>
        <SwitchField
          form={form}
          name="isUrgent"
          icon="alarm-outline"
          title={t('Urgent')}
          subtitle={t('No heat, no water, or damage that’s spreading')}
        />
        <EmergencyRow />
      </RowGroup>
      <FormField
        form={form}
        name="title"
        nextName="description"
        label={t('Title')}
        placeholder={t('A few words about the problem')}
      />
      <FormField
        form={form}
        name="description"
        label={t('Description')}
        placeholder={t('Where is it, and when did it start?')}
        multiline
      />
      <PhotosField draftKey={draftKey} />
      <RowGroup>
        <SwitchField form={form} name="entryAllowed" title={t('OK to enter if I’m out')} />
      </RowGroup>
      <FormField
        form={form}
        name="preferredTime"
        label={t('Preferred time (optional)')}
        placeholder={t('For example, weekday mornings')}
      />
    </RequestFormFrame>
  );
}
