import { Text as NativeText } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { DEFAULT_MAX_FONT_SCALE, MAX_FONT_SCALES, TYPOGRAPHY } from '../../theme/tokens';

const SECONDARY_VARIANTS = ['secondary', 'label'];

/** `color` names a palette entry and `tone` a status tone. */
export function Text({ variant = 'body', color, tone, isBold, isCentered, style, ...props }) {
  const colors = useColors();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: tone ? colors.tones[tone].text : colors[colorName], flexShrink: 1 },
        isBold && { fontWeight: '700' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
