import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../context/AppearanceContext';
import { SPACING } from '../../theme/tokens';
import { IconButton } from './Button';
import { Text } from './Text';

export function HeaderButton(props) {
  return <IconButton color="onBrand" size={22} style={useStyles(buildStyles).action} {...props} />;
}

/** A root screen has a large title and no back button. */
export function Header({ title, subtitle, action, isRoot }) {
  const styles = useStyles(buildStyles);
  const navigation = useNavigation();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + SPACING.sm }]}>
      {!isRoot && (
        <IconButton
          icon="chevron-back"
          label="Back"
          color="onBrand"
          onPress={navigation.goBack}
          style={styles.back}
        />
      )}
      <View style={styles.titles}>
        <Text variant={isRoot ? 'title' : 'heading'} color="onBrand" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="onBrandSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const buildStyles = (colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
    backgroundColor: colors.brand,
  },
  back: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
  titles: { flex: 1 },
  action: { backgroundColor: colors.brandControl },
});
