import type { Palette } from '../theme/tokens';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimum?: Date;
  maximum?: Date;
  palette: Palette;
  onChange(value: Date): void;
}
