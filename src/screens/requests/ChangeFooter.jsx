import { t } from '../../../functions/domain/translation';
import { Button, ErrorBanner, Text } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';

/** The submit button of a change to a request, with the error of `action`. A change needs a connection. */
export function ChangeFooter({ label, action, onSubmit }) {
  const isOffline = useIsOffline();
  return (
    <>
      <ErrorBanner message={action.errorMessage} />
      <Button label={label} isDisabled={isOffline} isBusy={action.isPending} onPress={onSubmit} />
      {isOffline && (
        <Text variant="secondary" isCentered>
          {t('You’re offline. Connect to send this to your manager.')}
        </Text>
      )}
    </>
  );
}
