// npm runs this before packing, when it installs from git, and after installing a checkout's own dependencies.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const run = (script) => execSync(script, { stdio: ['ignore', 2, 2] });

// For a git install, npm has put the dependencies in place.
if (realpathSync(project) !== process.cwd()) run('tsx scripts/build.ts');
else if (command === 'pack' || command === 'publish') run('npm run -s build');
