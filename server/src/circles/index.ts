import type { Feature } from '../feature';

export const circles: Feature = { serve() {} };
