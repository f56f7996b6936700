import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fail, ROOT, run, say } from './shell.js';

const OLDEST_NODE = '20.19';
const NEEDS = 'It needs the npm registry, and Python and a C++ compiler to build SQLite.';

function lockedPackages(lockfile) {
  const file = path.join(ROOT, lockfile);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

/** npm lists what it has installed in a lockfile of its own. Optional packages vary by platform. */
function matchesLockfile() {
  const installed = lockedPackages('node_modules/.package-lock.json');
  return Object.entries(lockedPackages('package-lock.json'))
    .filter(([place, { optional }]) => place.includes('node_modules/') && !optional)
    .every(([place, { version }]) => place in installed && installed[place].version === version);
}

async function sqliteLoads() {
  const probe = 'new (require("better-sqlite3"))(":memory:")';
  return (await run(process.execPath, ['-e', probe], { stdio: 'ignore' })) === 0;
}

async function npm(...args) {
  // The flag keeps the `prepare` script from starting a second install inside this one.
  const code = await run('npm', args, { env: { ILSON_INSTALLING: '1' }, stdio: [0, 2, 2] });
  if (code !== 0) fail(`\`npm ${args[0]}\` failed. ${NEEDS}`);
}

/** Brings node_modules in line with the lockfile and with this version of Node. */
export async function installDependencies() {
  if (process.versions.node.localeCompare(OLDEST_NODE, 'en', { numeric: true }) < 0) {
    fail(`Node ${OLDEST_NODE} or later is needed, and this is ${process.versions.node}.`);
  }
  if (!matchesLockfile()) {
    say('Installing dependencies. The first time takes a few minutes.');
    await npm(
      'install',
      '--no-save',
      '--include=dev',
      '--no-audit',
      '--no-fund',
      '--loglevel=error',
    );
  }
  if (!(await sqliteLoads())) {
    say(`Building SQLite for Node ${process.versions.node}.`);
    await npm('rebuild', 'better-sqlite3');
  }
}
