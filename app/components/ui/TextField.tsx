import { Input } from '@rneui/themed';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { useColors } from '@hooks/useColors';
import { describeCode } from '@lib/i18n/errors';

import { Column } from './Stack';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function TextField({ label, hideLabel, hint, error, ...input }: Props) {
  const colors = useColors();
  const note = error ?? hint;
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Text variant="smallStrong" aria-hidden>
          {label}
        </Text>
      )}
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        maxFontSizeMultiplier={2}
        keyboardAppearance={colors.scheme}
        inputContainerStyle={error ? { borderColor: colors.danger } : {}}
        {...input}
      />
      {Boolean(note) && (
        <Text
          variant="small"
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Omit<Props, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field of a react-hook-form form. An error's message is a key under `errors`. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && describeCode(fieldState.error.message);
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
    />
  );
}
