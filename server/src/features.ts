import { accounts } from './accounts';
import { alerts } from './alerts';
import type { Feature } from './feature';
import { incidents } from './incidents';
import { platform } from './platform';

const holdingUserData = [incidents, alerts];

export const features: Feature[] = [platform, accounts(holdingUserData), ...holdingUserData];

export const jobs = features.flatMap((feature) => feature.jobs ?? []);
