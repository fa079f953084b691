import { WEB_BUILD, buildWeb, install } from './steps.js';

install();
buildWeb();
console.log('\n▸ Starting the server');
process.argv.push('serve', '--web', WEB_BUILD);
await import('./cli.js');
