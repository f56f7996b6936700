// `npm run phone`: the demo, open to the local network, beside Expo's dev server.
import { fileURLToPath } from 'node:url';
import { installDependencies } from './lib/install.js';
import { CLI, exitCode, EXPO_ENV, MOBILE, say, start, stopWithNpm } from './lib/shell.js';
import { buildWebApp } from './lib/webBuild.js';

stopWithNpm();
await installDependencies();
await buildWebApp();

const { HOST = '0.0.0.0', PORT = '4000' } = process.env;

const api = start(process.execPath, [CLI, 'serve', '--demo'], {
  env: { HOST, PORT },
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});

api.once('message', ({ port }) => {
  say("Starting Expo's dev server. Scan its QR code with a phone on the same network.");
  const expoCli = new URL('../node_modules/expo/bin/cli', import.meta.url);
  // The app takes the API's host from the dev server's address, so only the port is passed on.
  const expo = start(
    process.execPath,
    [fileURLToPath(expoCli), 'start', ...process.argv.slice(2)],
    {
      cwd: MOBILE,
      env: { ...EXPO_ENV, PORT: undefined, EXPO_PUBLIC_API_PORT: String(port) },
    },
  );
  expo.once('close', () => api.kill());
  api.once('exit', () => expo.kill());
  process.once('exit', () => expo.kill());
});

process.exitCode = await exitCode(api);
