import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../functions/domain/translation';
import { useColors } from '../context/AppearanceContext';
import { SPACING } from '../theme/tokens';
import { HouseIllustration } from './HouseIllustration';
import { Column, Text } from './ui';

/** A full navy screen for the moments outside a home. `children` are its actions, and `accessory` is beside the name. */
export function BrandScreen({ title, message, accessory, children }) {
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top + SPACING.xxl, paddingBottom: insets.bottom + SPACING.xl };
  return (
    <ScrollView
      style={{ backgroundColor: useColors().backdrop }}
      contentContainerStyle={[styles.content, padding]}
    >
      <View style={styles.header}>
        <Text variant="title" color="accent">
          {t('Porchlight')}
        </Text>
        {accessory}
      </View>
      <View style={styles.illustration}>
        <HouseIllustration style={styles.drawing} />
      </View>
      <Column gap="sm">
        <Text variant="hero" color="onBrand" role="heading">
          {title}
        </Text>
        <Text color="onBrandSecondary">{message}</Text>
      </Column>
      <Column>{children}</Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.xxl },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  illustration: { flexGrow: 1, minHeight: 110 },
  drawing: { position: 'absolute', width: '100%', height: '100%' },
});
