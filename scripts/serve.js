// `npm start` and `npm run demo`: `ilson serve`, after installing and building what is stale.
import { pathToFileURL } from 'node:url';
import { installDependencies } from './lib/install.js';
import { CLI, stopWithNpm } from './lib/shell.js';
import { buildWebApp } from './lib/webBuild.js';

stopWithNpm();
await installDependencies();
await buildWebApp();

// The server runs in this same process.
process.argv.splice(1, 1, CLI, 'serve');
await import(pathToFileURL(CLI));
