import { ScrollView } from 'react-native';
import { useStyles } from '../../context/AppearanceContext';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A single choice among `options`, each `{ value, label }`. They scroll in one row, or wrap if `isWrapping`.
 * `isGrid` wraps them at a fixed width.
 */
export function Chips({ label, options, value, onChange, isGrid = false, isWrapping = isGrid }) {
  const styles = useStyles(buildStyles);
  const group = (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="sm"
      isWrapping={isWrapping}
      style={[isGrid && styles.grid, !isWrapping && styles.row]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isGrid && styles.gridChip, isSelected && styles.selected]}
          >
            <Text variant="strong" color={isSelected ? 'onAccent' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  if (isWrapping) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const buildStyles = (colors) => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The row scrolls to the screen's edges, past its parent's padding.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  row: { paddingHorizontal: SPACING.lg },
  grid: { justifyContent: 'center' },
  gridChip: { width: SIZES.touchTarget, paddingHorizontal: 0 },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
