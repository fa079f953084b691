import { server } from '../__tests__/support/phone';

export default {
  expoConfig: { hostUri: '127.0.0.1:8081', extra: { developmentPort: Number(server.url.split(':').at(-1)) } },
};
