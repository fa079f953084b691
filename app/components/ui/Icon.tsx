import MaterialIcons from '@react-native-vector-icons/material-icons';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import type { IconName } from '@lib/theme/icons';
import { radius, tint, type Tone } from '@lib/theme/tokens';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'text', color }: Props) {
  const colors = useColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}

/** An icon on a square tinted with its colour. `size` is the square's. */
export function IconTile({ name, size = 48, tone = 'accent', color }: Props) {
  const colors = useColors();
  const ink = color ?? colors[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint(ink) }]}>
      <Icon name={name} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
