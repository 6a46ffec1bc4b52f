import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { FlashList } from '@shopify/flash-list';
import { use, useCallback, useRef, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useStyles } from '../../context/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { RevealFieldContext } from './Field';
import { Header } from './Header';
import { Column } from './Layout';

const useIsTabScreen = () => use(BottomTabBarHeightContext) !== undefined;

/** The tab bar already clears the home indicator. */
function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
}

function useRefreshControl(onRefresh) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh().finally(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={colors.textSecondary} />
  );
}

/** A header, a body and a footer that stays above the keyboard and the home indicator. */
export function ScreenFrame({ footer, children, ...headerProps }) {
  const styles = useStyles(createStyles);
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

/** Scrolls the focused field into view on focus, and again when the keyboard shrinks the scroll view. */
function useFieldReveal() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const focus = useRef({ field: null, viewportHeight: 0, scrollOffset: 0 });

  const revealField = useCallback((field) => {
    focus.current.field = field;
    field?.measureLayout(contentRef.current, (left, top, width, height) => {
      const minimumOffset = Math.min(top, top + height + SPACING.lg - focus.current.viewportHeight);
      if (minimumOffset > focus.current.scrollOffset) scrollRef.current?.scrollTo({ y: minimumOffset });
    });
  }, []);

  const scrollProps = {
    ref: scrollRef,
    innerViewRef: contentRef,
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      focus.current.scrollOffset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      focus.current.viewportHeight = nativeEvent.layout.height;
      revealField(focus.current.field);
    },
  };
  return [revealField, scrollProps];
}

export function Screen({ onRefresh, children, ...frameProps }) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const [revealField, scrollProps] = useFieldReveal();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.xxl + (frameProps.footer ? 0 : bottomInset) },
        ]}
      >
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </ScrollView>
    </ScreenFrame>
  );
}

const getItemKey = (item) => item.id;

/** The virtualized body of a ScreenFrame. `header` scrolls with the rows. */
export function ScreenList({ header, onRefresh, ...listProps }) {
  const styles = useStyles(createStyles);
  return (
    <FlashList
      keyExtractor={getItemKey}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm + useBottomInset() }}
      ListHeaderComponent={<Column style={styles.listHeader}>{header}</Column>}
      {...listProps}
    />
  );
}

const createStyles = (colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { padding: SPACING.lg, gap: SPACING.md },
  listHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  raisedFooter: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
});
