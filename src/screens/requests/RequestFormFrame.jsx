import { t } from '../../../functions/domain/translation';
import { Button, Column, HeaderButton, Screen, Text } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';

/** The header and Send button around a form's fields. `requestForm` is the result of `useRequestForm`. */
export function RequestFormFrame({ requestForm, title, sendLabel, isSendDisabled = false, children }) {
  const { hasDraft, discardDraft, isSending, submitForm } = requestForm;
  const isOffline = useIsOffline();
  return (
    <Screen
      title={title}
      subtitle={hasDraft ? t('Draft saved on this phone') : t('Saves as you type')}
      action={
        hasDraft && (
          <HeaderButton icon="trash-outline" label={t('Discard this draft')} onPress={discardDraft} />
        )
      }
      footer={
        <>
          <Button label={sendLabel} isBusy={isSending} isDisabled={isSendDisabled} onPress={submitForm} />
          {isOffline && !isSendDisabled && (
            <Text variant="secondary" isCentered>
              {t('You’re offline. It will send when you’re connected.')}
            </Text>
          )}
        </>
      }
    >
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
