import { useMutation } from '@tanstack/react-query';

import { toast } from '@lib/toast';

/** Something that a control starts: `busy` while it runs, and a toast if it fails. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const { mutate, isPending } = useMutation({
    mutationFn: (args: Args) => work(...args),
    onError: toast.error,
  });
  return { run: (...args: Args) => mutate(args), busy: isPending };
}
