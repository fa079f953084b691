export type IncidentTables = object;
