import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { TOUCH_SIZE } from '@lib/theme/tokens';

import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  format(value: number): string;
  onChange(value: number): void;
}

/** The two buttons are the way in for screen readers, keyboards and unsteady thumbs. */
export function SliderField({ label, value, minimum, maximum, step, format, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const set = (wanted: number) =>
    onChange(Math.min(maximum, Math.max(minimum, Math.round(wanted / step) * step)));
  return (
    <Column gap="none">
      <Row style={styles.heading}>
        <Text variant="label">{label}</Text>
        <Text variant="strong" tone="accent" aria-live="polite">
          {format(value)}
        </Text>
      </Row>
      <Row gap="xs">
        <IconButton
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={value <= minimum}
          onPress={() => set(value - step)}
        />
        <View aria-hidden style={styles.track}>
          <Slider
            value={value}
            minimumValue={minimum}
            maximumValue={maximum}
            step={step}
            onValueChange={set}
            tapToSeek
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        </View>
        <IconButton
          icon="add"
          label={t('common.increase', { label })}
          disabled={value >= maximum}
          onPress={() => set(value + step)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  track: { flex: 1 },
  slider: { height: TOUCH_SIZE },
});
