import { useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { REQUEST_CATEGORIES } from '../../../functions/domain/requests';
import { t } from '../../../functions/domain/translation';
import { Field, Icon, Row, Text, Touchable } from '../../components/ui';
import { useStyles } from '../../context/AppearanceContext';
import { RADII, SPACING } from '../../theme/tokens';
import { describeCategory } from '../../utils/requestPresentation';

// Below this window width at 100% text, the longest label does not fit a third of the row.
const THREE_COLUMN_MIN_WIDTH = 360;

export function CategoryField({ form }) {
  const { width, fontScale } = useWindowDimensions();
  // Each basis leaves room for the gaps, and flexGrow shares the remainder equally.
  const flexBasis = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? '30%' : '45%';
  const styles = useStyles(buildStyles);
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'category' });
  return (
    <Field label={t('What needs fixing?')} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={t('What needs fixing?')} gap="sm" isWrapping style={styles.grid}>
        {REQUEST_CATEGORIES.map((category) => {
          const { label, icon } = describeCategory(category);
          const isSelected = category === value;
          const tone = isSelected ? 'accent' : undefined;
          return (
            <Touchable
              key={category}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[styles.tile, { flexBasis }, isSelected && styles.selectedTile]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} tone={tone} />
              <Text variant="caption" tone={tone} isCentered>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const buildStyles = (colors) => ({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.tones.accent.text, backgroundColor: colors.tones.accent.fill },
});
