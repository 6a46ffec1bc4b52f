import BottomSheet, { createBottomSheetScrollableComponent, SCROLLABLE_TYPE } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated, { FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../../functions/domain/translation';
import { useIsMotionReduced, useStyles } from '../../context/AppearanceContext';
import { RADII, SPACING, TRANSITION_MS } from '../../theme/tokens';
import { IconButton } from './Button';
import { FadeIn } from './FadeIn';
import { FIELD_KEYBOARD_OFFSET } from './Field';
import { Row } from './Layout';
import { SheetPortal } from './SheetHost';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: TRANSITION_MS };
const SCRIM_EXIT = FadeOut.duration(TRANSITION_MS);
const SHEET_EXIT = SlideOutDown.duration(TRANSITION_MS);

const SheetScrollView = createBottomSheetScrollableComponent(
  SCROLLABLE_TYPE.SCROLLVIEW,
  Animated.createAnimatedComponent(KeyboardAwareScrollView),
);

function SheetBackground({ style }) {
  return <View style={[style, useStyles(buildStyles).background]} />;
}

function SheetHandle() {
  return <View style={useStyles(buildStyles).handle} />;
}

function OpenSheet({ title, onClose, children }) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const navigation = use(NavigationContext);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  const handleBlur = useEffectEvent(() => onClose());

  // SheetHost is above the navigator, so the sheet would cover a screen that a link or a notification opens.
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <SheetPortal>
      <FadeIn exiting={SCRIM_EXIT} style={styles.scrim}>
        <Pressable accessible={false} aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      </FadeIn>
      <Animated.View exiting={SHEET_EXIT} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
        <BottomSheet
          // By default the content is one accessibility element, which hides the controls in it.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animateOnMount={!isMotionReduced}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          topInset={insets.top + SPACING.lg}
          onClose={onClose}
        >
          <SheetScrollView
            // In this mode the keyboard's height is part of the content, so the sheet grows above the keyboard.
            mode="layout"
            bottomOffset={FIELD_KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
          >
            <View
              onAccessibilityEscape={onClose}
              style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            >
              <Row isSpread style={styles.header}>
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                <IconButton icon="close" label={t('Close')} onPress={onClose} />
              </Row>
              {children}
            </View>
          </SheetScrollView>
        </BottomSheet>
      </Animated.View>
    </SheetPortal>
  );
}

/** A bottom sheet. Its children are mounted only while it is open, and `onClose` must close it. */
export function Sheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

const buildStyles = (colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  background: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBorder,
  },
  header: { marginRight: -SPACING.sm, marginBottom: -SPACING.xs },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
});
