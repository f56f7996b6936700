// `npm start` and `npm run demo`: `ilson serve`, after installing and building what is stale.
import { pathToFileURL } from 'node:url';
import { installDependencies } from './lib/install.js';
import { CLI } from './lib/shell.js';
import { buildWebApp } from './lib/webBuild.js';

// npm hands a SIGTERM to the shell between it and this process, and some shells just die of it.
const shell = process.ppid;
if (process.env.npm_lifecycle_event) {
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 200).unref();
}

await installDependencies();
await buildWebApp();

// The server runs in this same process.
process.argv.splice(1, 1, CLI, 'serve');
await import(pathToFileURL(CLI));
