import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import { currentLanguage } from '../i18n';
import { formatClock, formatDate } from '../i18n/format';
import { PRESSED_OPACITY, TOUCH_SIZE, radius, space, typography } from '../theme/tokens';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { deviceUses24Hours } from './locale';

/** iOS draws its own compact control; Android has only a dialog, so a button opens it. */
export function DateTimeInput({
  label,
  mode,
  value,
  minimum,
  maximum,
  palette,
  onChange,
}: DateTimeInputProps) {
  const picker = {
    mode,
    value,
    minimumDate: minimum,
    maximumDate: maximum,
    onValueChange: (_event: unknown, picked: Date) => onChange(picked),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        locale={currentLanguage()}
        themeVariant={palette.scheme}
        accentColor={palette.accent}
        accessibilityLabel={label}
        style={styles.compact}
      />
    );
  }
  const shown = mode === 'date' ? formatDate(value) : formatClock(value);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: deviceUses24Hours() })}
      style={({ pressed }) => [
        styles.button,
        { borderColor: palette.outline, opacity: pressed ? PRESSED_OPACITY : 1 },
      ]}
    >
      <Text style={[typography.body, { color: palette.text }]}>{shown}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: TOUCH_SIZE, alignSelf: 'flex-start' },
  button: { minHeight: TOUCH_SIZE, padding: space.md, borderWidth: 1, borderRadius: radius.control },
});
