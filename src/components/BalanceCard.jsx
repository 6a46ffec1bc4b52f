import { View } from 'react-native';
import { useStyles } from '../context/AppearanceContext';
import { RADII, SPACING } from '../theme/tokens';
import { Badge, Column, Row, Text } from './ui';

function AmountLine({ label, amount }) {
  const styles = useStyles(buildStyles);
  return (
    <Row accessible isWrapping style={styles.line}>
      <Text variant="secondary" color="onBrandSecondary">
        {label}
      </Text>
      <Text variant="secondary" color="onBrand" style={styles.lineAmount}>
        {amount}
      </Text>
    </Row>
  );
}

/**
 * The navy card that leads Home, Pay and Autopay. `parts` add up to `amount`, `footnote` is an amount that is not
 * in it, and `children` hold the button.
 */
export function BalanceCard({ caption, amount, badge, parts = [], notes = [], footnote, children }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.card}>
      <Column gap="xs">
        <Row isSpread isWrapping gap="sm">
          <Text variant="secondary" color="onBrandSecondary">
            {caption}
          </Text>
          {badge && <Badge label={badge.label} tone={badge.isOverdue ? 'danger' : 'brand'} />}
        </Row>
        <Text variant="display" color="onBrand">
          {amount}
        </Text>
        {parts.map((part, index) => (
          <AmountLine key={index} {...part} />
        ))}
        {notes.map((note) => (
          <Text key={note} variant="secondary" color="onBrandSecondary">
            {note}
          </Text>
        ))}
      </Column>
      {children}
      {footnote && (
        <View style={styles.footnote}>
          <AmountLine {...footnote} />
          <Text variant="secondary" color="onBrandSecondary">
            {footnote.detail}
          </Text>
        </View>
      )}
    </View>
  );
}

const buildStyles = (colors) => ({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.large, backgroundColor: colors.brand },
  line: { rowGap: 0 },
  lineAmount: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
  footnote: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.brandControl },
});
