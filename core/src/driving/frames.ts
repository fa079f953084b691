export type DrivingServerFrame = never;
