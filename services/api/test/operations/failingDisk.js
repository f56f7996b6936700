// Loaded into a server's process. Its syncs fail while a certain file exists.
import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';

const sample = await open(new URL(import.meta.url));
await sample.close();
const fileHandles = Object.getPrototypeOf(sample);
const { datasync } = fileHandles;

fileHandles.datasync = async function () {
  if (existsSync(process.env.FAIL_SYNCS_WHILE_EXISTS)) throw new Error('EIO: i/o error');
  return datasync.call(this);
};
