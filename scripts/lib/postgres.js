import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync } from 'node:fs';
import { realpathSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findOnPath, isRoot } from './shell.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, or undefined when it is not installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const initdb = [
    ...versions.sort((a, b) => b - a).map((version) => `${DEBIAN_VERSIONS}/${version}/bin/initdb`),
    findOnPath('initdb'),
  ].find((file) => file && existsSync(file));
  return initdb && path.dirname(realpathSync(initdb));
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await promisify(server.close).call(server);
  return port;
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return isRoot ? { uid: id('-u'), gid: id('-g') } : {};
}

/**
 * Starts a PostgreSQL of its own in a temporary folder, gone when this process exits.
 * @param options `{durable}`: whether commits wait for the disk, as a benchmark needs.
 * @returns `{url, stop(), start(), remove()}`
 */
export async function startThrowawayPostgres({ durable = false } = {}) {
  const programs = findPostgres();
  const folder = mkdtempSync(path.join(tmpdir(), 'ilson-postgres-'));
  const user = unprivilegedUser();
  if (isRoot) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { PGDATA: folder, LC_ALL: 'C' }, stdio: 'ignore' };
  const call = (name, ...args) => promisify(execFile)(path.join(programs, name), args, options);

  function remove() {
    if (existsSync(path.join(folder, 'postmaster.pid'))) {
      execFileSync(path.join(programs, 'pg_ctl'), ['stop', '--mode=immediate'], options);
    }
    rmSync(folder, { recursive: true, force: true });
  }
  process.once('exit', remove);

  const port = await freePort();
  await call('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  appendFileSync(
    path.join(folder, 'postgresql.conf'),
    `port = ${port}
     listen_addresses = '127.0.0.1'
     unix_socket_directories = ''
     max_connections = 300
     fsync = ${durable}\n`,
  );
  const start = () => call('pg_ctl', 'start', '--wait', '--log=server.log');
  const stop = () => call('pg_ctl', 'stop', '--wait', '--mode=fast');
  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, remove };
}
