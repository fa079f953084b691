import type { Feature } from '../feature';

export const driving: Feature = { serve() {} };
