import type { Point } from '@safety/core/geo';
import type { IncidentType } from '@safety/core/incidents/model';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useOutbox, type OutboxItem } from '../outbox';
import { reportOutbox, type Report } from './sending';

export interface PendingReport extends Point {
  id: string;
  type: IncidentType;
}

/** Every report still on this phone, refused ones included, oldest first. */
export function useUnsentReports(): OutboxItem<Report>[] {
  return useOutbox(useShallow(reportOutbox.select));
}

/** The reports on their way, for the author's own map. */
export function usePendingReports(): PendingReport[] {
  const unsent = useUnsentReports();
  return useMemo(
    () =>
      unsent.flatMap(({ id, refusal, payload: { type, lat, lng } }) =>
        refusal ? [] : [{ id, type, lat, lng }],
      ),
    [unsent],
  );
}
