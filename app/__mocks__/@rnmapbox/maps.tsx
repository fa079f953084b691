import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Keeps its props, so that a test can read a source's shape or fire a map event. */
function part(testID: string) {
  return function MapPart({ ref: _ref, id, ...props }: { ref?: unknown; id?: string; children?: ReactNode }) {
    return <View {...props} testID={id ? `${testID}-${id}` : testID} />;
  };
}

const Nothing = () => null;

export const MapView = part('map');
export const ShapeSource = part('source');
export const PointAnnotation = part('annotation');
export {
  Nothing as Camera,
  Nothing as CircleLayer,
  Nothing as FillLayer,
  Nothing as Image,
  Nothing as Images,
  Nothing as LineLayer,
  Nothing as SymbolLayer,
};

export default { setAccessToken: async (token: string) => token, setTelemetryEnabled: () => {} };
