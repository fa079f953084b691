import { Text as NativeText, type TextProps } from 'react-native';

import { useColors } from '@hooks/useColors';
import { typography, type TextVariant, type Tone } from '@lib/theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Replaces the tone, for text on a fill or in an incident's colour. */
  color?: string;
  center?: boolean;
}

export function Text({ variant = 'body', tone = 'text', color, center, style, ...props }: Props) {
  const colors = useColors();
  const look = {
    color: color ?? colors[tone],
    textAlign: center ? 'center' : undefined,
    flexShrink: 1,
  } as const;
  return <NativeText maxFontSizeMultiplier={2} {...props} style={[typography[variant], look, style]} />;
}
