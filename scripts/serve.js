// `npm start` and `npm run demo`: `ilson serve`, after installing and building what is stale.
import { pathToFileURL } from 'node:url';
import { installDependencies } from './lib/install.js';
import { CLI } from './lib/shell.js';
import { buildWebApp } from './lib/webBuild.js';

await installDependencies();
await buildWebApp();

// In this same process, so that signals reach the server with nothing in between.
process.argv.splice(1, 1, CLI, 'serve');
await import(pathToFileURL(CLI));
