import { blockHash, snapToBlock, type Point } from '@safety/core/geo';
import { createIncident, listMyIncidents } from '@safety/core/incidents/api';
import type { Incident, IncidentType } from '@safety/core/incidents/model';
import { create } from 'zustand';

import { call } from '@lib/api/client';
import { refreshQueries } from '@lib/api/queries';
import { toast } from '@lib/toast';

import { rememberIncidents } from '../incidents/cache';
import { outboxKind, removeFromOutbox, useOutbox } from '../outbox';
import { deleteOnServer, deleteReport } from './reactions';

export interface Report extends Point {
  type: IncidentType;
  description: string;
  occurredAt: string;
}

/** The report that has just arrived, while Undo is still on offer. */
export const useJustSent = create<{ sent: { clientId: string; incident: Incident; at: number } | null }>(
  () => ({ sent: null }),
);

export const clearJustSent = (): void => useJustSent.setState({ sent: null });

const posting = new Map<string, Promise<unknown>>();

/** `sentAt` lets the server correct `occurredAt` for a wrong phone clock. */
const post = (report: Report, clientId: string) =>
  call(createIncident, { body: { ...report, clientId, sentAt: new Date().toISOString() } });

export const reportOutbox = outboxKind<Report>({
  name: 'report',
  lane: () => 'reports',
  async send(report, { id, signal }) {
    // The request is never cut off: an Undo has to know how it ended.
    const request = post(report, id);
    posting.set(id, request);
    const incident = await request.finally(() => posting.delete(id));
    if (signal.aborted) return;
    rememberIncidents([incident]);
    useJustSent.setState({ sent: { clientId: id, incident, at: Date.now() } });
    void refreshQueries(listMyIncidents.path);
  },
});

const withdrawals = outboxKind<Report>({
  name: 'reportWithdrawal',
  lane: () => 'reportWithdrawals',
  async send(report, { id, signal }) {
    await posting.get(id)?.catch(() => {});
    // Look first: repeating a report that never arrived would alert the neighbors.
    const { incidents } = await call(listMyIncidents, {}, signal);
    const mayHaveArrived = incidents.some(
      ({ type, geohash, description }) =>
        type === report.type && geohash === blockHash(report) && description === report.description,
    );
    // The repeat names the exact report, so a similar one is never deleted in its place.
    if (mayHaveArrived) await deleteOnServer((await post(report, id)).id, signal);
  },
  onRefused(item, error) {
    removeFromOutbox(item.id);
    if (error.status !== 404) toast.error(error);
  },
});

/** Resolves once the report is on disk. Only the centre of its block is kept. */
export function sendReport(type: IncidentType, point: Point, description = ''): Promise<void> {
  clearJustSent();
  return reportOutbox.enqueue({
    type,
    ...snapToBlock(point),
    description,
    occurredAt: new Date().toISOString(),
  });
}

/** Takes a report back, whether it is waiting, on its way or has just arrived. */
export async function undoReport(clientId: string): Promise<void> {
  const { sent } = useJustSent.getState();
  if (sent?.clientId === clientId) {
    clearJustSent();
    return deleteReport(sent.incident.id);
  }
  const item = reportOutbox.select(useOutbox.getState()).find(({ id }) => id === clientId);
  if (!item) return;
  if (item.attempts === 0 || item.refusal) return removeFromOutbox(clientId);
  // Sharing the id replaces the report in one write.
  return withdrawals.enqueue(item.payload, clientId);
}
