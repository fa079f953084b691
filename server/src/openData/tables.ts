export type OpenDataTables = object;
