import { useNavigation } from '@react-navigation/native';
import { formatFullDate } from '../../../functions/domain/calendarDate';
import { t } from '../../../functions/domain/translation';
import { DetailRow } from '../../components/DetailRow';
import { Button, ListRow, RowGroup } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showToast } from '../../services/toasts';
import { usePolicyWrites } from './usePolicyWrites';

function getCardText(isRenewal) {
  return isRenewal
    ? {
        subtitle: t('Your renewal'),
        fileTitle: t('Renewal file'),
        editTitle: t('Edit renewal'),
        removeLabel: t('Remove renewal'),
        removeTitle: t('Remove this renewal?'),
        removedMessage: t('Renewal removed'),
      }
    : {
        subtitle: t('Your policy on file'),
        fileTitle: t('Policy file'),
        editTitle: t('Edit details'),
        removeLabel: t('Remove policy'),
        removeTitle: t('Remove this policy?'),
        removedMessage: t('Policy removed'),
      };
}

/** Shows the current policy or the renewal, with its actions. */
export function PolicyCard({ policy, status, isRenewal, canEdit }) {
  const navigation = useNavigation();
  const { removePolicy } = usePolicyWrites();
  const askConfirmation = useConfirm();
  const isOffline = useIsOffline();
  const { documentId } = policy;
  const text = getCardText(isRenewal);

  const removeAction = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: text.removeTitle,
      message: t('Its details and its file are deleted. This doesn’t cancel your insurance.'),
      confirmLabel: t('Yes, remove it', { context: 'policy' }),
      cancelLabel: t('Keep it', { context: 'policy' }),
    });
    if (!isConfirmed) return;
    await removePolicy(documentId);
    showToast(text.removedMessage);
  });

  return (
    <>
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          tone={status.tone}
          title={policy.insurer}
          subtitle={text.subtitle}
          badge={status}
        />
        <DetailRow term={t('Policy number')} value={policy.policyNumber} />
        {policy.startDate && <DetailRow term={t('Start date')} value={formatFullDate(policy.startDate)} />}
        {policy.expiryDate && <DetailRow term={t('Expiry date')} value={formatFullDate(policy.expiryDate)} />}
        {documentId && (
          <ListRow
            icon="document-text-outline"
            tone="info"
            title={text.fileTitle}
            subtitle={t('View or share')}
            onPress={() => navigation.navigate('DocumentViewer', { documentId })}
          />
        )}
        {documentId && canEdit && (
          <ListRow
            icon="create-outline"
            title={text.editTitle}
            subtitle={t('Keeps the same file')}
            onPress={() => navigation.navigate('PolicyEdit', { policy })}
          />
        )}
      </RowGroup>
      <Button
        label={text.removeLabel}
        variant="plainDanger"
        isDisabled={isOffline}
        isBusy={removeAction.isPending}
        onPress={removeAction.run}
      />
    </>
  );
}
