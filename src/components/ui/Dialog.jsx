import { useCallback, useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { t } from '../../../functions/domain/translation';
import { useIsMotionReduced, useStyles } from '../../context/AppearanceContext';
import { ConfirmContext } from '../../context/ConfirmContext';
import { RADII, SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

export function DialogProvider({ children }) {
  const styles = useStyles(buildStyles);
  const isMotionReduced = useIsMotionReduced();
  const [prompt, setPrompt] = useState({ isOpen: false });
  const openDialog = useCallback(
    (options) => new Promise((resolve) => setPrompt({ ...options, resolve, isOpen: true })),
    [],
  );
  const { isOpen, title, message, confirmLabel, cancelLabel = t('Not now'), isDestructive = true } = prompt;

  function closeDialog(isConfirmed) {
    setPrompt({ ...prompt, isOpen: false });
    prompt.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={openDialog}>
      {children}
      <Modal
        visible={isOpen}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType={isMotionReduced ? 'none' : 'fade'}
        onRequestClose={() => closeDialog(false)}
      >
        <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
          <View
            role="alertdialog"
            aria-label={title}
            onAccessibilityEscape={() => closeDialog(false)}
            style={styles.dialog}
          >
            <Column gap="sm">
              {prompt.homeName && <Text variant="label">{prompt.homeName}</Text>}
              <Text variant="heading" role="heading">
                {title}
              </Text>
              <Text color="textSecondary">{message}</Text>
            </Column>
            <Column gap="sm">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => closeDialog(true)}
              />
              <Button label={cancelLabel} variant="outline" onPress={() => closeDialog(false)} />
            </Column>
          </View>
        </ScrollView>
      </Modal>
    </ConfirmContext>
  );
}

const buildStyles = (colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    borderWidth: 1,
    borderColor: colors.border,
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
});
