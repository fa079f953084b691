import { MINUTE } from '@safety/core/time';

import { TOUCH_SIZE, radius, space, typography } from '../theme/tokens';
import type { DateTimeInputProps } from './dateTimeInputProps';

function localParts(at: Date): { date: string; time: string } {
  const local = new Date(at.getTime() - at.getTimezoneOffset() * MINUTE).toISOString();
  return { date: local.slice(0, 10), time: local.slice(11, 16) };
}

export function DateTimeInput({
  label,
  mode,
  value,
  minimum,
  maximum,
  palette,
  onChange,
}: DateTimeInputProps) {
  function change(typed: string): void {
    const parts = localParts(value);
    parts[mode] = typed;
    const picked = new Date(`${parts.date}T${parts.time}`);
    if (!Number.isNaN(picked.getTime())) onChange(picked);
  }
  return (
    <input
      type={mode}
      aria-label={label}
      value={localParts(value)[mode]}
      min={minimum && localParts(minimum)[mode]}
      max={maximum && localParts(maximum)[mode]}
      onChange={(event) => change(event.target.value)}
      style={{
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TOUCH_SIZE + space.xs,
        padding: space.sm,
        border: `1px solid ${palette.outline}`,
        borderRadius: radius.control,
        background: palette.background,
        color: palette.text,
        colorScheme: palette.scheme,
      }}
    />
  );
}
