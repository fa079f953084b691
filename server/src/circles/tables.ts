export type CircleTables = object;
