import { toIso } from '@safety/core/time';
import type { Command } from 'commander';

import { OperatorError } from '../config';
import type { Context } from '../context';
import type { WithContext } from '../feature';
import { lockIncident, markDeleted, saveChange } from './changes';

/** Neighbors' text must not reach a terminal as control sequences. */
const printable = (text: string) => text.replace(/\p{Cc}/gu, ' ');

export async function listHidden({ db, print }: Context): Promise<void> {
  const rows = await db
    .selectFrom('incidents')
    .selectAll()
    .where('status', '=', 'hidden')
    .orderBy('createdAt')
    .execute();
  for (const { id, type, occurredAt, flagCount, dismissCount, description } of rows) {
    const counts = `${flagCount} flags, ${dismissCount} dismissals`;
    print([id, toIso(occurredAt), type, counts, printable(description)].join('\t'));
  }
  print(`${rows.length} hidden`);
}

export async function restoreReport({ feed, print }: Context, id: string): Promise<void> {
  await feed.write(async (tx, publish) => {
    const row = await lockIncident(tx, id);
    if (row?.status !== 'hidden') throw new OperatorError(`No hidden report has the id ${id}.`);
    await tx.deleteFrom('flags').where('incidentId', '=', id).execute();
    await tx.deleteFrom('votes').where('incidentId', '=', id).where('value', '=', 'dismiss').execute();
    await saveChange(tx, publish, row, { flagCount: 0, dismissCount: 0, status: 'active' });
  });
  print(`restored ${id}`);
}

export async function removeReport({ feed, print }: Context, id: string): Promise<void> {
  await feed.write(async (tx, publish) => {
    const row = await lockIncident(tx, id);
    if (!row || row.status === 'deleted') throw new OperatorError(`No report has the id ${id}.`);
    await markDeleted(tx, publish, row);
  });
  print(`removed ${id}`);
}

export function addModerationCommands(program: Command, withContext: WithContext): void {
  program
    .command('list-hidden')
    .description('list the reports that flags or dismissals have hidden')
    .action(() => withContext(listHidden));
  program
    .command('restore <id>')
    .description('show a hidden report again, and clear its flags and dismissals')
    .action((id: string) => withContext((context) => restoreReport(context, id)));
  program
    .command('remove <id>')
    .description('delete a report for good')
    .action((id: string) => withContext((context) => removeReport(context, id)));
}
