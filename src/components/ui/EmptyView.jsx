import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../context/AppearanceContext';
import { SPACING } from '../../theme/tokens';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** A small house that holds the state's icon. */
function StateIllustration({ icon, tone }) {
  const colors = useColors();
  const { fill, text } = colors.tones[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={168} height={128} viewBox="0 0 168 128" style={StyleSheet.absoluteFill}>
        <Circle cx={84} cy={64} r={58} fill={fill} />
        <Path
          d="M46 114V62l38-30 38 30v52z"
          fill={colors.card}
          stroke={text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path
          d="M35 69l49-39 49 39M107 46V33"
          fill="none"
          stroke={text}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x={32} y={113} width={104} height={4} rx={2} fill={text} />
        <Path d="M22 30l2.5 6.5L31 39l-6.5 2.5L22 48l-2.5-6.5L13 39l6.5-2.5z" fill={colors.accent} />
        <Path d="M150 62l1.8 4.7 4.7 1.8-4.7 1.8L150 75l-1.8-4.7-4.7-1.8 4.7-1.8z" fill={colors.accent} />
        <Circle cx={138} cy={20} r={2.5} fill={colors.accent} />
      </Svg>
      <View>
        <Icon name={icon} tone={tone} size={34} />
      </View>
    </View>
  );
}

/** An empty or failed state. `children` are its next actions. */
export function EmptyView({ icon, tone = 'accent', title, message, children }) {
  return (
    <FadeIn style={styles.container}>
      <StateIllustration icon={icon} tone={tone} />
      <Column gap="xs">
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
  illustration: { width: 168, height: 128, alignItems: 'center', paddingTop: 63 },
  actions: { minWidth: 200, maxWidth: '100%' },
});
