import { Button as KitButton } from '@rneui/themed';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@hooks/useColors';
import type { IconName } from '@lib/theme/icons';
import { TOUCH_SIZE, fills, floatingShadow, radius, space, type Palette, type Tone } from '@lib/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const looks = (colors: Palette) => ({
  primary: { ground: fills.primary, ink: fills.onFill },
  danger: { ground: fills.danger, ink: fills.onFill },
  success: { ground: fills.success, ink: fills.onFill },
  secondary: { ground: colors.raised, ink: colors.text },
  plain: { ground: 'transparent', ink: colors.accent },
  plainDanger: { ground: 'transparent', ink: colors.danger },
});

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof ReturnType<typeof looks>;
  icon?: IconName;
  /** For a screen's main action. */
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'primary', icon, large, busy, disabled, style }: Props) {
  const { ground, ink } = looks(useColors())[kind];
  return (
    <KitButton
      accessibilityLabel={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      containerStyle={style}
      buttonStyle={[styles.button, large && styles.large, { backgroundColor: ground }]}
      disabledStyle={{ backgroundColor: ground, opacity: busy ? 0.8 : 0.45 }}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={large ? 'heading' : 'strong'} color={ink} center>
        {label}
      </Text>
    </KitButton>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  /** On its own surface, for use over a map. */
  floating?: boolean;
}

export function IconButton({ label, icon, tone, floating, style, ...props }: IconButtonProps) {
  const colors = useColors();
  const surface = floating && [
    styles.floating,
    { backgroundColor: colors.surface, borderColor: colors.border },
  ];
  return (
    <Touchable aria-label={label} {...props} style={[styles.round, surface, style]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE + space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    gap: space.sm,
  },
  large: { minHeight: TOUCH_SIZE + space.md },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  floating: {
    width: TOUCH_SIZE + space.xs,
    height: TOUCH_SIZE + space.xs,
    borderWidth: 1,
    ...floatingShadow,
  },
});
