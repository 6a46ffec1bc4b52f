import { ScrollView, StyleSheet } from 'react-native';
import { useFieldReveal } from '../../hooks/useFieldReveal';
import { SPACING } from '../../theme/tokens';
import { RevealFieldContext } from './Field';
import { ScreenFrame, useBottomInset } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

export function Screen({ onRefresh, children, ...frameProps }) {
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

const styles = StyleSheet.create({ content: { padding: SPACING.lg, gap: SPACING.md } });
