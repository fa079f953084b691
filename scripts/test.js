import { findBrowser } from './findBrowser.js';
import { APP, buildWeb, install, step } from './steps.js';

install();
if (!findBrowser()) step('Installing a browser', ['npx', 'playwright', 'install', 'chromium']);
step('Lint', ['npm', 'run', 'lint']);
step('Types', ['npm', 'run', 'typecheck']);
step('Rules and server, on SQLite', ['npx', 'vitest', 'run'], {
  env: { TEST_DATABASE_URL: '', TEST_DATA_DIR: '' },
});
if (process.env.TEST_DATABASE_URL) {
  step('Server, on PostgreSQL', ['npx', 'vitest', 'run', 'server'], { env: { TEST_DATA_DIR: '' } });
}
step('App, on the iOS and Android presets', ['npx', 'jest'], { cwd: APP });
step('Android and iOS bundles, manifest and Info.plist', ['npx', 'tsx', 'scripts/checkPhoneBuilds.ts']);
buildWeb();
step('Browser, against the real server', ['npx', 'playwright', 'test']);
