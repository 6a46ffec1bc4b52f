import { t } from '../../../functions/domain/translation';
import { FormField } from '../../components/ui';

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label={t('Email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
