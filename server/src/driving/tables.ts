export type DrivingTables = object;
