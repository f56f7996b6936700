// Everything under scripts/ runs in a fresh clone, so it imports only Node's own modules
// until `installDependencies` has returned.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = path.join(ROOT, 'apps/mobile');
export const CLI = path.join(ROOT, 'services/api/src/cli.js');

/** Keeps Expo's commands from contacting Expo's servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const isRoot = process.getuid?.() === 0;

export const say = (line) => console.error(`\n▸ ${line}`);

export function fail(line) {
  console.error(`ilson: ${line}`);
  process.exit(1);
}

/** npm hands a SIGTERM to the shell between it and this process, and some shells just die of it. */
export function stopWithNpm() {
  if (!process.env.npm_lifecycle_event) return;
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 200).unref();
}

export function start(command, args, { env, ...options } = {}) {
  return spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    // npm is a batch file on Windows.
    shell: process.platform === 'win32' && command === 'npm',
    ...options,
  });
}

/** Resolves to a child's exit code. While it runs, it gets the signals meant for this process. */
export async function exitCode(child) {
  let received;
  const forward = (signal) => child.kill((received = signal));
  process.on('SIGINT', forward).on('SIGTERM', forward);
  const [code] = await once(child, 'close');
  process.off('SIGINT', forward).off('SIGTERM', forward);
  if (received) process.exit(code ?? 1);
  return code ?? 1;
}

export const run = (command, args, options) => exitCode(start(command, args, options));

/** Runs a command that a dependency provides. */
export const runTool = (name, args, options) =>
  run('npm', ['exec', '--no', '--', name, ...args], options);

export const findOnPath = (name) =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

const GENERATED = /^(node_modules|dist|\..*)$/;

/** Every file below a folder of the repository, less what tools generate. */
export function sourceFiles(folder) {
  return readdirSync(path.join(ROOT, folder), { withFileTypes: true })
    .filter((entry) => !GENERATED.test(entry.name))
    .flatMap((entry) => {
      const file = `${folder}/${entry.name}`;
      return entry.isDirectory() ? sourceFiles(file) : file;
    })
    .sort();
}
