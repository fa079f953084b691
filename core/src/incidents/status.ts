import type { IncidentStatus } from './model';

export interface Counts {
  confirmCount: number;
  dismissCount: number;
  flagCount: number;
}

/** The status that the counts call for. It has no memory, so a disputed report can turn active again. */
export function statusFromCounts({ confirmCount, dismissCount, flagCount }: Counts): IncidentStatus {
  if (flagCount >= 5 || (dismissCount >= 10 && dismissCount > 3 * confirmCount)) return 'hidden';
  return dismissCount >= 3 && dismissCount > 2 * confirmCount ? 'disputed' : 'active';
}

export const VISIBLE_STATUSES: readonly IncidentStatus[] = ['active', 'disputed'];

/** Whether neighbors other than the author can see a report. */
export const isVisible = (status: IncidentStatus): boolean => VISIBLE_STATUSES.includes(status);
