import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** A lit doorway that holds the state's icon. */
function DoorwayIllustration({ icon, tone }) {
  const colors = useColors();
  const { fill, text } = colors.tones[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={168} height={128} viewBox="0 0 168 128" style={StyleSheet.absoluteFill}>
        <Circle cx={84} cy={64} r={58} fill={fill} />
        <Path d="M52 116V62a32 32 0 0 1 64 0v54z" fill={colors.card} stroke={text} strokeWidth={2} />
        <Rect x={36} y={115} width={96} height={5} rx={2.5} fill={text} />
        <Path
          d="M22 30l2.500 6.500L31 39l-6.500 2.500L22 48l-2.500-6.500L13 39l6.500-2.500z"
          fill={colors.accent}
        />
        <Path
          d="M150 62l1.800 4.700 4.700 1.800-4.700 1.800L150 75l-1.800-4.700-4.700-1.800 4.700-1.800z"
          fill={colors.accent}
        />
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
      <DoorwayIllustration icon={icon} tone={tone} />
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
  illustration: { width: 168, height: 128, alignItems: 'center', paddingTop: 58 },
  actions: { minWidth: 200, maxWidth: '100%' },
});
