export const alertClientFrames = [] as const;

export type AlertServerFrame = never;
