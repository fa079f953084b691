import { View, type ViewProps } from 'react-native';

import { space } from '@lib/theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  grow?: boolean;
}

const layout = (gap: Props['gap'] = 'md', grow?: boolean) => ({
  gap: gap === 'none' ? 0 : space[gap],
  ...(grow && { flex: 1 }),
});

export function Column({ gap, grow, style, ...props }: Props) {
  return <View {...props} style={[layout(gap, grow), style]} />;
}

export function Row({ gap, grow, wrap, style, ...props }: Props & { wrap?: boolean }) {
  const across = { flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <View {...props} style={[across, layout(gap, grow), style]} />;
}
