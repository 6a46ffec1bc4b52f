import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { SPACING } from '../../theme/tokens';
import { Badge } from './Badge';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The badge or amount drops below the text when both do not fit on one line. */
export function RowContent({
  icon,
  tone,
  leading,
  title,
  subtitle,
  subtitleTone,
  badge,
  amount,
  amountTone,
  trailing,
}) {
  return (
    <View style={styles.content}>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.wrapper}>
        <View style={styles.text}>
          <Text variant="strong">{title}</Text>
          {subtitle ? (
            <Text variant="secondary" tone={subtitleTone} isBold={Boolean(subtitleTone)}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {badge && <Badge label={badge.label} tone={badge.tone} />}
        {amount && (
          <Text variant="amount" tone={amountTone}>
            {amount}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

export const describeRow = ({ title, subtitle, badge, amount }) =>
  [title, subtitle, badge?.label, amount].filter(Boolean).join(', ');

export function ListRow({ onPress, role, isChecked, isDisabled, isBusy, style, ...content }) {
  if (!onPress) {
    return (
      <View style={[styles.row, style]}>
        <RowContent {...content} />
      </View>
    );
  }
  const hasChevron = !role && !content.badge && !content.amount;
  const chevron = hasChevron ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : null;
  return (
    <Touchable
      label={describeRow(content)}
      role={role}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      isBusy={isBusy}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <RowContent trailing={chevron} {...content} />
    </Touchable>
  );
}

/** The whole row is the control, so the native switch inside it is only its indicator. */
export function SwitchRow({ value, onChange, ...props }) {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        trackColor={{ true: colors.switchOn, false: colors.inputBorder }}
        thumbColor={colors.switchThumb}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
      {...props}
    />
  );
}

export function RadioRow({ isSelected, ...props }) {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="inputBorder" />
  );
  return <ListRow role="radio" isChecked={isSelected} trailing={indicator} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wrapper: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '60%', minWidth: 136, gap: 1 },
  indicator: { pointerEvents: 'none' },
});
