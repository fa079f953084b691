import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@lib/api/errors';

/** Validates, runs the work once at a time, and puts a failure beside the field. What was typed stays. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  errorField: FieldPath<Values>,
  work: (values: Output) => Promise<unknown>,
) {
  const busy = form.formState.isSubmitting;
  const submit = form.handleSubmit((values) =>
    work(values).catch((error: unknown) =>
      form.setError(errorField, { message: error instanceof ApiError ? error.code : 'unknown' }),
    ),
  );
  return { run: () => void (busy || submit()), busy };
}
