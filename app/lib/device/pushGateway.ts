import type { PushGateway } from './pushGatewayTypes';

export const pushGateway: PushGateway = { register: async () => 'askable', show: async () => {} };
