export type MediaTables = object;
