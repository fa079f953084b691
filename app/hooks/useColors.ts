import { useColorScheme } from 'react-native';

import { palettes, type Palette } from '@lib/theme/tokens';

export function useColors(): Palette {
  return palettes[useColorScheme() === 'light' ? 'light' : 'dark'];
}
