import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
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

/** A header, a body and a footer that stays above the keyboard and the home indicator. */
export function ScreenFrame({ footer, children, ...headerProps }) {
  const styles = useStyles(buildStyles);
  const isTabScreen = useIsTabScreen();
  const bottomInset = useBottomInset();
  return (
    // Edge-to-edge Android does not resize for the keyboard, so both platforms pad. The keyboard covers the
    // bottom inset, which the offset takes back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      <Header isRoot={isTabScreen} {...headerProps} />
      <View style={styles.body}>{children}</View>
      {footer ? (
        <Column
          gap="sm"
          style={[
            styles.footer,
            !isTabScreen && styles.raisedFooter,
            { paddingBottom: bottomInset + SPACING.md },
          ]}
        >
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const buildStyles = (colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  raisedFooter: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
});
