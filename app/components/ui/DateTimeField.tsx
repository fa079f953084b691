import { useColors } from '@hooks/useColors';
import { DateTimeInput } from '@lib/device/DateTimeInput';
import type { DateTimeInputProps } from '@lib/device/dateTimeInputProps';
import { dateAsTimeOfDay, timeOfDayAsDate } from '@lib/i18n/format';

import { Column } from './Stack';
import { Text } from './Text';

/** Shares a `Row` equally with its neighbors. */
export function DateTimeField(props: Omit<DateTimeInputProps, 'palette'>) {
  return (
    <Column gap="sm" grow>
      <Text variant="smallStrong" aria-hidden>
        {props.label}
      </Text>
      <DateTimeInput {...props} palette={useColors()} />
    </Column>
  );
}

/** For a time written `HH:MM`. */
export function TimeOfDayField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(time: string): void;
}) {
  return (
    <DateTimeField
      label={label}
      mode="time"
      value={timeOfDayAsDate(value)}
      onChange={(date) => onChange(dateAsTimeOfDay(date))}
    />
  );
}
