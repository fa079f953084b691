// Makes a development build for `android` or `ios`, with the API running beside it.
import { spawn } from 'node:child_process';
import { join } from 'node:path';

import { APP, ROOT, install, step } from './steps.js';

const [platform, ...options] = process.argv.slice(2);
install();
if (!process.env.SERVER_URL) {
  // The phone reaches the API over the local network.
  const env = { HOST: '0.0.0.0', ...process.env };
  const server = spawn(process.execPath, [join(ROOT, 'scripts', 'cli.js'), 'serve'], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  server.unref();
  process.on('exit', () => server.kill());
}
step(`Building for ${platform}`, ['npx', 'expo', `run:${platform}`, ...options], { cwd: APP });
