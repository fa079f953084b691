export type EvidenceTables = object;
