import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_BODY_FONT_SCALE } from '@/theme';

import { useToneStyles, styles, variantStyles } from './AppText.styles';

type TextVariant = keyof typeof variantStyles;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: keyof ReturnType<typeof useToneStyles>;
  /** Overrides `tone`. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for a value that changes. */
  isTabular?: boolean;
  ref?: Ref<Text>;
}

/** Large styles scale less than body text, as the system's own do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 2,
};

export function AppText({
  variant = 'body',
  tone = 'primary',
  color,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const toneStyles = useToneStyles();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_BODY_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        toneStyles[tone],
        color !== undefined && { color },
        align !== undefined && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}
