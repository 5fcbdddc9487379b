import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { FONT_FAMILY, TYPE, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

export type Typography = {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  /** Semibold, in place of the variant's own weight. */
  strong?: boolean;
  centered?: boolean;
};

export function useTypography({
  variant = 'body',
  color = 'ink',
  strong,
  centered,
}: Typography): TextStyle {
  const { colors, language, fontScale } = useTheme();
  // Tab labels keep their size, as the system's own do: four must fit across a small phone.
  const fontSize = TYPE[variant].size * (variant === 'tab' ? 1 : fontScale);
  return {
    color: colors[color],
    fontFamily: FONT_FAMILY[language],
    fontWeight: strong ? '600' : TYPE[variant].weight,
    fontSize,
    lineHeight: Math.round(fontSize * 1.35),
    textAlign: centered ? 'center' : undefined,
  };
}

export function Text({
  variant,
  color,
  strong,
  centered,
  style,
  ...props
}: TextProps & Typography) {
  const typography = useTypography({ variant, color, strong, centered });
  return (
    <NativeText
      allowFontScaling={variant !== 'tab'}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[typography, style]}
    />
  );
}
