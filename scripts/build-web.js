// `npm run build`, and the `prepare` step that puts the web app into a tarball or a git install.
import { installDependencies } from './lib/install.js';
import { buildWebApp } from './lib/webBuild.js';

const { ILSON_INSTALLING, npm_command: npmCommand } = process.env;

// npm also runs `prepare` after installs that only want the dependencies.
if (!ILSON_INSTALLING && npmCommand !== 'ci') {
  await installDependencies();
  await buildWebApp();
}
