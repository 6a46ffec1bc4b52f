import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTransitionMs } from '../../context/AppearanceContext';
import { RADII, SPACING } from '../../theme/tokens';
import { IconButton } from './Button';
import { RevealFieldContext } from './Field';
import { Row } from './Layout';
import { Text } from './Text';

const SLIDE_DISTANCE = 320;

const ignoreField = () => {};

/** A bottom sheet. Its children are mounted only while it is open or closing. */
export function Sheet({ isOpen, title, onClose, children }) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const duration = useTransitionMs();
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    const animation = Animated.timing(progress, { toValue: isOpen ? 1 : 0, duration, useNativeDriver: true });
    animation.start(({ finished }) => finished && !isOpen && setIsMounted(false));
    return () => animation.stop();
  }, [isOpen, isMounted, progress, duration]);

  if (!isMounted) return null;
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View style={[styles.scrim, { opacity: progress }]}>
        <Pressable accessible={false} aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { opacity: progress, transform: [{ translateY }] }]}
        >
          <Row isSpread style={styles.header}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <RevealFieldContext value={ignoreField}>{children}</RevealFieldContext>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const buildStyles = (colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.page,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
});
