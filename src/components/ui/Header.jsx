import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../../functions/domain/translation';
import { useScreenHomeName } from '../../context/AppContext';
import { useStyles } from '../../context/AppearanceContext';
import { SPACING } from '../../theme/tokens';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function HeaderButton(props) {
  return <IconButton color="onBrand" size={22} style={useStyles(buildStyles).action} {...props} />;
}

/** A root screen shows the home's name instead of its subtitle, and any other screen shows both. */
function HeaderTitles({ title, subtitle, isRoot, hasMenu }) {
  const homeName = useScreenHomeName();
  const lines = isRoot ? [homeName ?? subtitle] : [homeName, subtitle];
  return (
    <>
      <Row gap="xs">
        <Text variant={isRoot ? 'title' : 'heading'} color="onBrand" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={18} color="onBrand" />}
      </Row>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="secondary" color="onBrandSecondary" numberOfLines={1}>
          {line}
        </Text>
      ))}
    </>
  );
}

/** A root screen has a large title and no back button. `titleMenu` (`{ label, onPress }`) makes the title a button. */
export function Header({ title, subtitle, titleMenu, action, isRoot }) {
  const styles = useStyles(buildStyles);
  const navigation = useNavigation();
  const TitleContainer = titleMenu ? Touchable : View;
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + SPACING.sm }]}>
      {!isRoot && (
        <IconButton
          icon="chevron-back"
          label={t('Back')}
          color="onBrand"
          onPress={navigation.goBack}
          style={styles.back}
        />
      )}
      <TitleContainer {...titleMenu} style={styles.titles}>
        <HeaderTitles title={title} subtitle={subtitle} isRoot={isRoot} hasMenu={Boolean(titleMenu)} />
      </TitleContainer>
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
