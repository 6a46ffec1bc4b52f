import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like a button. The banner around it takes the press. */
function BannerAction({ label, tone, isBusy }) {
  const { card, tones } = useColors();
  return (
    <View style={[styles.action, { backgroundColor: card, borderColor: tones[tone].text }]}>
      {isBusy && <ActivityIndicator color={tones[tone].text} />}
      <Text tone={tone} variant="strong" isCentered>
        {label}
      </Text>
    </View>
  );
}

/** With `onPress` the whole banner is a button, and `actionLabel` names what it does. */
export function Banner({
  tone = 'neutral',
  icon = 'information-circle-outline',
  title,
  message,
  actionLabel,
  onPress,
  isBusy,
}) {
  const style = [
    styles.banner,
    (title || actionLabel) && styles.multiline,
    { backgroundColor: useColors().tones[tone].fill },
  ];
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View style={styles.text}>
        {title ? (
          <Text tone={tone} variant="strong" isBold>
            {title}
          </Text>
        ) : null}
        {message ? <Text tone={tone}>{message}</Text> : null}
        {actionLabel ? <BannerAction label={actionLabel} tone={tone} isBusy={isBusy} /> : null}
      </View>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={[title, message, actionLabel].filter(Boolean).join(' ')}
      onPress={onPress}
      isBusy={isBusy}
      style={style}
    >
      {content}
    </Touchable>
  );
}

/** Shows and announces `message`, and renders nothing without one. */
export function ErrorBanner({ message, ...props }) {
  useAnnouncement(message);
  return message ? <Banner tone="danger" icon="alert-circle-outline" message={message} {...props} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 1 },
  multiline: { alignItems: 'flex-start' },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
});
