export type * from '@lib/map/types';
