import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../context/AppearanceContext';
import { SPACING } from '../../theme/tokens';
import { Header } from './Header';
import { Column } from './Layout';

const useIsTabScreen = () => use(BottomTabBarHeightContext) !== undefined;

/** The tab bar already clears the home indicator. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
}

/**
 * A header, a body and a footer that stays above the keyboard and the home indicator. The keyboard shrinks the
 * body, unless `isBodyKeyboardAware` says that the body insets its own content.
 */
export function ScreenFrame({
  footer,
  isBodyKeyboardAware = false,
  onFooterLayout,
  children,
  ...headerProps
}) {
  const styles = useStyles(buildStyles);
  const isTabScreen = useIsTabScreen();
  const bottomInset = useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  return (
    // The keyboard covers the bottom inset, which the offsets subtract.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isBodyKeyboardAware}
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      <Header isRoot={isTabScreen} {...headerProps} />
      <View style={styles.body}>{children}</View>
      {footer ? (
        <KeyboardStickyView enabled={isBodyKeyboardAware} offset={{ opened: bottomInset + tabBarHeight }}>
          <Column
            onLayout={onFooterLayout}
            gap="sm"
            style={[
              styles.footer,
              !isTabScreen && styles.raisedFooter,
              { paddingBottom: bottomInset + SPACING.md },
            ]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const buildStyles = (colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, backgroundColor: colors.page },
  raisedFooter: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
});
