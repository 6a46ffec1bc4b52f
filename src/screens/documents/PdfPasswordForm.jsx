import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../../../functions/domain/translation';
import { Button, Text, TextField } from '../../components/ui';
import { useColors } from '../../context/AppearanceContext';
import { SPACING } from '../../theme/tokens';

/** Covers the viewer until its PDF is decrypted. The password exists only in this component's state. */
export function PdfPasswordForm({ isIncorrect, isPending, onSubmit }) {
  const [password, setPassword] = useState('');

  function submitPassword() {
    if (password && !isPending) onSubmit(password);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().page }]}
      contentContainerStyle={{ padding: SPACING.lg, gap: SPACING.lg }}
    >
      <Text variant="strong" isBold role="heading">
        {t('This PDF is password-protected')}
      </Text>
      <TextField
        label={t('PDF password')}
        hint={t('Ask whoever sent the file. Porchlight doesn’t keep it.')}
        error={isIncorrect ? t('That password isn’t right. Check it and try again.') : null}
        isSecret
        autoComplete="off"
        returnKeyType="go"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <Button
        label={t('Open PDF')}
        icon="lock-open-outline"
        isDisabled={!password}
        isBusy={isPending}
        onPress={submitPassword}
      />
    </ScrollView>
  );
}
