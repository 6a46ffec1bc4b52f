import { View } from 'react-native';
import { t } from '../../../functions/domain/translation';
import { Row, Text } from '../../components/ui';
import { useStyles } from '../../context/AppearanceContext';
import { useHomeClock, useNow } from '../../hooks/useClock';
import { SPACING } from '../../theme/tokens';
import { formatDay } from '../../utils/dates';

export function DayDivider({ record }) {
  return (
    <Text variant="secondary" isCentered style={useStyles(buildStyles).divider}>
      {formatDay(record.createdAt, useNow(), useHomeClock())}
    </Text>
  );
}

export function UnreadDivider({ record: { count, hasMore } }) {
  const styles = useStyles(buildStyles);
  return (
    <Row style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="label" tone="accent" role="heading">
        {hasMore ? t('{{count}}+ new', { count }) : t('{{count}} new', { count, context: 'messages' })}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

const buildStyles = (colors) => ({
  divider: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
});
