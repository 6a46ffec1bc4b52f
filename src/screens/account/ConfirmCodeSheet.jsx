import { t } from '../../../functions/domain/translation';
import { CodeEntry } from '../../components/CodeEntry';
import { Sheet, Text } from '../../components/ui';

export function ConfirmCodeSheet({ isOpen, onClose, onSubmit }) {
  return (
    <Sheet isOpen={isOpen} title={t('Enter your code')} onClose={onClose}>
      <Text color="textSecondary">
        {t('Confirm it’s you with the 6 digits from your authenticator app.')}
      </Text>
      <CodeEntry onSubmit={onSubmit} />
    </Sheet>
  );
}
