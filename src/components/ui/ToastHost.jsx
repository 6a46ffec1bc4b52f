import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsMotionReduced, useStyles } from '../../context/AppearanceContext';
import { RADII, SPACING, TRANSITION_MS } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getToastIcon({ isError, onOpen }) {
  if (isError) return { name: 'alert-circle', tone: 'danger' };
  return onOpen ? { name: 'notifications', tone: 'accent' } : { name: 'checkmark-circle', tone: 'success' };
}

function Toast({ message: toast }) {
  const styles = useStyles(buildStyles);
  const marginTop = useSafeAreaInsets().top + SPACING.sm;

  function handlePress() {
    hideMessage();
    toast.onOpen?.();
  }

  return (
    <Touchable
      label={[toast.message, toast.detail].filter(Boolean).join('. ')}
      onPress={handlePress}
      style={[styles.toast, { marginTop }]}
    >
      <Icon size={22} {...getToastIcon(toast)} />
      <View testID="toast-text" style={styles.text}>
        <Text variant="strong" numberOfLines={toast.isError ? undefined : 3}>
          {toast.message}
        </Text>
        {toast.detail ? (
          <Text variant="secondary" numberOfLines={3}>
            {toast.detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

export function ToastHost() {
  return (
    <FlashMessage
      position="top"
      animated={!useIsMotionReduced()}
      animationDuration={TRANSITION_MS}
      MessageComponent={Toast}
    />
  );
}

const buildStyles = (colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  text: { flex: 1 },
});
