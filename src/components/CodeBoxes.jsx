import { StyleSheet, TextInput, View } from 'react-native';
import { t } from '../../functions/domain/translation';
import { useStyles } from '../context/AppearanceContext';
import { RADII, SPACING } from '../theme/tokens';
import { Row, Text } from './ui';

export const CODE_LENGTH = 6;
const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (value, index) => index);

/** One input drawn as six boxes, so that paste and autofill fill them all. */
export function CodeBoxes({ value, onChange }) {
  const styles = useStyles(buildStyles);
  return (
    <View>
      <Row aria-hidden gap="sm">
        {DIGIT_INDEXES.map((index) => (
          <View key={index} style={[styles.box, index === value.length && styles.activeBox]}>
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('6-digit code')}
        value={value}
        onChangeText={(text) => onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH))}

        inputMode="numeric"
        autoComplete="one-time-code"
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const buildStyles = (colors) => ({
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.tile,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.card, padding: SPACING.xs },
});
