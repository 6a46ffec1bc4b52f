import { View } from 'react-native';
import { useStyles } from '../context/AppearanceContext';
import { RADII, SPACING } from '../theme/tokens';
import { Badge, Column, Row, Text } from './ui';

/** The navy card that leads Home, Pay and Autopay. `children` hold its button. */
export function BalanceCard({ caption, amount, badge, notes = [], children }) {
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
        {notes.map((note) => (
          <Text key={note} variant="secondary" color="onBrandSecondary">
            {note}
          </Text>
        ))}
      </Column>
      {children}
    </View>
  );
}

const buildStyles = (colors) => ({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.large, backgroundColor: colors.brand },
});
