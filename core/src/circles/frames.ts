export type CircleServerFrame = never;
