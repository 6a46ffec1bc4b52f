import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// `content` is the colour of the label and icon, as Text and Icon take it.
const getVariants = (colors) => ({
  primary: { surface: { backgroundColor: colors.primary }, content: { color: 'onPrimary' } },
  accent: { surface: { backgroundColor: colors.accent }, content: { color: 'onAccent' } },
  outline: { surface: { borderWidth: 1, borderColor: colors.inputBorder }, content: { color: 'text' } },
  brandOutline: {
    surface: { borderWidth: 1, borderColor: colors.brandBorder },
    content: { color: 'onBrand' },
  },
  danger: { surface: { backgroundColor: colors.tones.danger.text }, content: { color: 'page' } },
  plain: { surface: styles.plain, content: { tone: 'accent' } },
  plainDanger: { surface: styles.plain, content: { tone: 'danger' } },
});

export function Button({ label, icon, variant = 'primary', isCompact, isBusy, style, ...props }) {
  const colors = useColors();
  const { surface, content } = getVariants(colors)[variant];
  const spinnerColor = content.tone ? colors.tones[content.tone].text : colors[content.color];
  return (
    <Touchable
      label={label}
      isBusy={isBusy}
      style={[styles.button, surface, isCompact && styles.compact, style]}
      {...props}
    >
      {isBusy ? <ActivityIndicator color={spinnerColor} /> : icon && <Icon name={icon} {...content} />}
      <Text variant={isCompact || surface === styles.plain ? 'strong' : 'button'} isCentered {...content}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, color = 'textSecondary', size = 24, isBusy, style, children, ...props }) {
  const colors = useColors();
  return (
    <Touchable isBusy={isBusy} style={[styles.iconButton, style]} {...props}>
      {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} color={color} size={size} />}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm, gap: SPACING.xs },
  plain: { minHeight: SIZES.touchTarget, paddingHorizontal: 0, paddingVertical: 0, gap: SPACING.xs },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
});
