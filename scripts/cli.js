// Runs the server's command line in this process, so that signals reach it.
import { install } from './steps.js';

install();
const { register } = await import('tsx/esm/api');
register();
await import(new URL('../server/src/cli.ts', import.meta.url).href);
