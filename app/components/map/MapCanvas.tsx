import { View } from 'react-native';

import type { MapCanvasProps } from './types';

export function MapCanvas({ style }: MapCanvasProps) {
  return <View style={style} />;
}
