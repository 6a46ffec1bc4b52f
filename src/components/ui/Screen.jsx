import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/tokens';
import { FIELD_KEYBOARD_OFFSET } from './Field';
import { ScreenFrame, useBottomInset } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

/** A ScreenFrame whose body scrolls, and keeps the focused field above the keyboard and the footer. */
export function Screen({ onRefresh, children, ...frameProps }) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(bottomInset);
  return (
    <ScreenFrame
      {...frameProps}
      isBodyKeyboardAware
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        bottomOffset={FIELD_KEYBOARD_OFFSET + (frameProps.footer ? footerHeight - bottomInset : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.xxl + (frameProps.footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg, gap: SPACING.md } });
