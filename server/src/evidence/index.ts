import type { Feature } from '../feature';

export const evidence: Feature = { serve() {} };
