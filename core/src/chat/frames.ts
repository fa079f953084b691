export const chatClientFrames = [] as const;

export type ChatServerFrame = never;
