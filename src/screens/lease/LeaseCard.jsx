import { View } from 'react-native';
import { t } from '../../../functions/domain/translation';
import { Column, ProgressBar, Row, Text } from '../../components/ui';
import { useColors } from '../../context/AppearanceContext';
import { RADII, SPACING } from '../../theme/tokens';

export function LeaseCard({ caption, headline, details, fraction }) {
  const colors = useColors();
  return (
    <View
      style={{
        gap: SPACING.md,
        padding: SPACING.xl,
        borderRadius: RADII.large,
        backgroundColor: colors.brand,
      }}
    >
      <Column gap="xs">
        {caption ? (
          <Text variant="secondary" color="onBrandSecondary">
            {caption}
          </Text>
        ) : null}
        <Text variant="title" color="onBrand">
          {headline}
        </Text>
      </Column>
      {fraction !== undefined && (
        <ProgressBar
          label={t('Lease term')}
          fraction={fraction}
          style={{ backgroundColor: colors.brandControl }}
        />
      )}
      {details.length > 0 && (
        <Row isSpread isWrapping style={{ rowGap: 0 }}>
          {details.map((detail) => (
            <Text key={detail} variant="secondary" color="onBrandSecondary">
              {detail}
            </Text>
          ))}
        </Row>
      )}
    </View>
  );
}
