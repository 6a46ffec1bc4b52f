import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { useToday } from '../../hooks/useClock';
import { useRecentPayments } from '../../hooks/useRecentPayments';
import { SIZES, SPACING } from '../../theme/tokens';
import { describeCardExpiry, describeLastDecline } from '../../utils/paymentPresentation';

/** Goes under a method's ListRow, and shows its expiry and whether its last payment was declined. */
export function MethodNotes({ method }) {
  const today = useToday();
  const payments = useRecentPayments();
  const notes = [describeCardExpiry(method, today), describeLastDecline(method, payments)].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map(({ label, tone }) => (
        <Text key={label} variant="secondary" {...(tone !== 'neutral' && { tone, isBold: true })}>
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    pointerEvents: 'none',
    marginTop: -SPACING.md,
    paddingLeft: SPACING.lg + SIZES.iconTile + SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
