import { StyleSheet, View } from 'react-native';
import { t } from '../../../functions/domain/translation';
import { IconTile, Row, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../theme/tokens';

/** A row whose figures drop below its text when both do not fit. `isReduction` colours an amount that lowers a debt. */
export function LedgerRow({ icon, tone, title, subtitle, amount, isReduction, balance, onPress }) {
  const label = [title, subtitle, amount, balance && t('balance {{amount}}', { amount: balance })]
    .filter(Boolean)
    .join(', ');
  const content = (
    <Row>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.wrapper}>
        <View style={styles.text}>
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        <View style={styles.figures}>
          {amount && (
            <Text variant="amount" tone={isReduction ? 'success' : undefined}>
              {amount}
            </Text>
          )}
          {balance && <Text variant="secondary">{balance}</Text>}
        </View>
      </View>
    </Row>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  wrapper: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', minWidth: 100, gap: 1 },
  figures: { marginLeft: 'auto', alignItems: 'flex-end', gap: 1 },
});
