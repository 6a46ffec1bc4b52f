import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { t } from '../../../functions/domain/translation';
import { useColors, useStyles } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DEFAULT_MAX_FONT_SCALE, RADII, SIZES, SPACING } from '../../theme/tokens';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** The space between a focused input and the keyboard, which fits the field's error or hint. */
export const FIELD_KEYBOARD_OFFSET = 56;

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, children, ...props }) {
  useAnnouncement(error);
  return (
    <Column gap="sm" {...props}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error || hint ? (
        <Text
          testID="field-note"
          variant="secondary"
          tone={error ? 'danger' : undefined}
          isBold={Boolean(error)}
        >
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function useInputStyle({ isFocused, hasError }) {
  const styles = useStyles(buildStyles);
  const colors = useColors();
  const restingColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = hasError ? colors.tones.danger.text : restingColor;
  return [styles.box, { borderColor }, isFocused && { boxShadow: `0 0 0 1px ${borderColor}` }];
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  isSecret,
  multiline,
  onBlur,
  style,
  ...props
}) {
  const colors = useColors();
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useInputStyle({ isFocused, hasError: Boolean(error) });

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={isLabelHidden ? null : label} hint={hint} error={error}>
      <View style={boxStyle}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          multiline={multiline}
          secureTextEntry={isSecret && !isRevealed}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multilineInput, style]}
          {...(isSecret && { autoCapitalize: 'none', autoCorrect: false })}
          {...props}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={
              isRevealed
                ? t('Hide {{fieldLabel}}', { fieldLabel: label })
                : t('Show {{fieldLabel}}', { fieldLabel: label })
            }
            size={22}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </Field>
  );
}

/** A TextField bound to a form. The return key moves to `nextName`, or calls `onSubmit` on the last field. */
export function FormField({ form, name, nextName, onSubmit, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const returnKeyProps = nextName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) }
    : !props.multiline && { returnKeyType: onSubmit ? 'go' : 'done', onSubmitEditing: () => onSubmit?.() };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...props}
    />
  );
}

const buildStyles = (colors) => ({
  box: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },

  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
  revealButton: { marginRight: -SPACING.md },
});
