import { pathToFileURL } from 'node:url';
import { test } from 'vitest';
import { expectWorkingServer, install, outsideFolder } from '@test/installed-package';

test('the last commit, installed from git, serves the web app and reaches two ticks', async () => {
  const folder = outsideFolder();
  await expectWorkingServer(await install(folder, `git+${pathToFileURL('.').href.replace(/\/$/, '')}`), folder);
});
