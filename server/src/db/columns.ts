import type { ColumnDefinitionBuilder } from 'kysely';

type Modifier = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Modifier = (column) => column.notNull();
export const primary: Modifier = (column) => column.primaryKey().notNull();

/** The row is deleted with its parent. */
export const ownedBy =
  (table: string): Modifier =>
  (column) =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

/** The row outlives its parent, without a trace of it. */
export const detachedFrom =
  (table: string): Modifier =>
  (column) =>
    column.references(`${table}.id`).onDelete('set null');
