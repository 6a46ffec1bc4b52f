import { t } from '../../../functions/domain/translation';
import { Card, FormField, RowContent } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { useBalance } from '../../hooks/useBalance';
import { getChargePayment } from '../../utils/chargeDetail';
import { questionFormSchema } from '../../utils/formSchemas';
import { ChargeExclusion } from '../pay/autopay/ChargeExclusion';
import { PhotosField } from './PhotosField';
import { RequestFormFrame } from './RequestFormFrame';
import { useLinkedCharge } from './useLinkedCharge';
import { useRequestForm } from './useRequestForm';

// firestore.rules accepts a question only with these values.
const QUESTION_FIELDS = {
  isQuestion: true,
  category: 'other',
  entryAllowed: false,
  preferredTime: null,
  isUrgent: false,
  previousRequestId: null,
};

function AutopayOffer({ chargeId }) {
  const { charge } = useLinkedCharge(chargeId);
  const balance = useBalance().data;
  const isPayable = charge && balance && getChargePayment(charge, balance);
  return isPayable ? <ChargeExclusion chargeId={chargeId} /> : null;
}

/** With the params `chargeId` and `chargeSubject`, the question is about that charge and its subject is fixed. */
export default function AskQuestionScreen({ route }) {
  const { chargeId = null, chargeSubject = '' } = route.params ?? {};
  const requestForm = useRequestForm({
    draftKey: `question:${useTenancy().id}:${chargeId ?? ''}`,
    schema: questionFormSchema,
    defaultValues: { title: chargeSubject, description: '' },
    toRequestFields: ({ title, description }) => ({
      ...QUESTION_FIELDS,
      title: chargeSubject || title,
      description,
      chargeId,
    }),
  });
  const { form, draftKey } = requestForm;

  return (
    <RequestFormFrame requestForm={requestForm} title={t('Ask a question')} sendLabel={t('Send question')}>
      {chargeId ? (
        <Card>
          <RowContent
            icon="receipt-outline"
            title={chargeSubject}
            subtitle={t('Your manager sees this subject')}
          />
        </Card>
      ) : (
        <FormField
          form={form}
          name="title"
          nextName="description"
          label={t('Subject')}
          placeholder={t('For example, pets or parking')}
        />
      )}
      <FormField
        form={form}
        name="description"
        label={t('Message')}
        placeholder={t('What would you like to know?')}
        multiline
      />
      {chargeId && <AutopayOffer chargeId={chargeId} />}
      <PhotosField draftKey={draftKey} />
    </RequestFormFrame>
  );
}
