import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import type { IconName } from '@lib/theme/icons';
import { TOUCH_SIZE, fills, radius, space, type Tone } from '@lib/theme/tokens';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Labels {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

function Line({ label, hint, icon, tone, end, ...props }: Labels & TouchableProps & { end: ReactNode }) {
  return (
    <Touchable {...props} style={styles.line}>
      {icon && <Icon name={icon} size={22} tone={tone ?? 'muted'} />}
      <Column gap="none" grow>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
      {end}
    </Touchable>
  );
}

/** A row in a card that opens or starts something. */
export function LinkRow({ onPress, busy, ...labels }: Labels & { onPress(): void; busy?: boolean }) {
  const { muted } = useColors();
  const end = busy ? (
    <ActivityIndicator aria-hidden color={muted} />
  ) : (
    <Icon name="chevron-right" tone="muted" />
  );
  return <Line {...labels} disabled={labels.disabled || busy} onPress={() => onPress()} end={end} />;
}

/** The whole row is the switch: the platform's own is too small a target, and would be a second control. */
export function SwitchRow({
  value,
  onChange,
  ...labels
}: Labels & { value: boolean; onChange(value: boolean): void }) {
  const { outline } = useColors();
  const track = {
    backgroundColor: value ? fills.primary : outline,
    alignItems: value ? 'flex-end' : 'flex-start',
  } as const;
  const end = (
    <View style={[styles.track, track]}>
      <View style={styles.thumb} />
    </View>
  );
  return <Line {...labels} role="switch" aria-checked={value} onPress={() => onChange(!value)} end={end} />;
}

/** One of several choices. */
export function RadioRow({ selected, onPress, ...labels }: Labels & { selected: boolean; onPress(): void }) {
  const end = (
    <Icon
      name={selected ? 'radio-button-checked' : 'radio-button-unchecked'}
      tone={selected ? 'accent' : 'muted'}
    />
  );
  return <Line {...labels} role="radio" aria-checked={selected} onPress={() => onPress()} end={end} />;
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_SIZE + space.xs, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 50, padding: 3, borderRadius: radius.round },
  thumb: { width: space.xxl, height: space.xxl, borderRadius: radius.round, backgroundColor: fills.onFill },
});
