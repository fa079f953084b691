import { useEffect, useState } from 'react';

import { hideSplash, loadFonts } from '@lib/device/launch';
import { startRuntime } from '@stores/runtime';

/** True once the app can draw. A failure to start is thrown to the crash guard. */
export function useStartup(): boolean {
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  useEffect(() => {
    Promise.all([startRuntime(), loadFonts()])
      .then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      )
      .finally(hideSplash);
  }, []);
  if (outcome?.error) throw outcome.error;
  return outcome !== undefined;
}
