import { StyleSheet } from 'react-native';

import { useColors } from '@hooks/useColors';
import type { IconName } from '@lib/theme/icons';
import { fills, radius, space } from '@lib/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  /** `checkbox` where several can be chosen. */
  role: 'checkbox' | 'radio';
  icon?: IconName;
  /** The fill when selected. */
  fill?: string;
  onPress(): void;
}

export function Chip({ label, selected, role, icon, fill = fills.primary, onPress }: Props) {
  const colors = useColors();
  const ink = selected ? fills.onFill : colors.text;
  const ground = {
    backgroundColor: selected ? fill : 'transparent',
    borderColor: selected ? fill : colors.outline,
  };
  return (
    <Touchable role={role} aria-checked={selected} onPress={() => onPress()} style={[styles.chip, ground]}>
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="smallStrong" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
