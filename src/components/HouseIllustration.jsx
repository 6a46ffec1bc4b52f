import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../context/AppearanceContext';

const STARS = [
  [26, 40, 1.6],
  [64, 14, 1.2],
  [262, 22, 1.8],
  [300, 58, 1.2],
  [222, 8, 1],
  [8, 84, 1],
];

/** The lit porch at night, drawn for the navy surface. It fills the box that `style` gives it. */
export function HouseIllustration({ style }) {
  const { accent, artWall, artTrim, artLamp, backdrop, onBrandSecondary } = useColors();
  return (
    <Svg aria-hidden viewBox="0 0 320 320" style={style}>
      <Defs>
        <RadialGradient id="glow" cx="50%" cy="50%" r="50%">
          <Stop offset="0" stopColor={accent} stopOpacity={0.6} />
          <Stop offset="1" stopColor={accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {STARS.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={onBrandSecondary} />
      ))}
      <Path d="M232 44h26v62h-26z" fill={artWall} />
      <Path d="M38 116L160 28l122 88v176H38z" fill={artWall} />
      <Path
        d="M18 126L160 24l142 102"
        fill="none"
        stroke={artTrim}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {[58, 218].map((x) => (
        <Path
          key={x}
          d={`M${x} 184h20v22h-20zm24 0h20v22h-20zm-24 26h20v22h-20zm24 0h20v22h-20z`}
          fill={artTrim}
        />
      ))}
      <Circle cx={160} cy={130} r={122} fill="url(#glow)" />
      <Path d="M160 84v22" stroke={onBrandSecondary} strokeWidth={3} strokeLinecap="round" />
      <Rect x={149} y={116} width={22} height={26} rx={6} fill={artLamp} />
      <Path d="M145 118l15-14 15 14z" fill={onBrandSecondary} />
      <Path d="M124 292v-92a36 36 0 0 1 72 0v92z" fill={accent} />
      <Circle cx={183} cy={238} r={4} fill={backdrop} />
      <Path
        d="M20 292a20 20 0 0 1 22-24 22 22 0 0 1 40 10 12 12 0 0 1 6 14zM300 292a20 20 0 0 0-22-24 22 22 0 0 0-40 10 12 12 0 0 0-6 14z"
        fill={artTrim}
      />
      <Rect x={104} y={292} width={112} height={8} rx={4} fill={artTrim} />
      <Rect x={84} y={305} width={152} height={8} rx={4} fill={artTrim} />
    </Svg>
  );
}
