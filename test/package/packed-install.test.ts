import { join } from 'node:path';
import { test } from 'vitest';
import { expectWorkingServer, install, outsideFolder, run } from '@test/installed-package';
import packageJson from '../../package.json';

// Packs dist/ as it is, so `npm run build` comes first.
test('the packed package serves the web app and reaches two ticks', { timeout: 300_000 }, async () => {
  const folder = outsideFolder();
  const tarball = await run('.', 'npm', 'pack', '--ignore-scripts', '--silent', '--pack-destination', folder);
  // The translation engine is optional, and larger than all the rest.
  const without = Object.keys(packageJson.optionalDependencies);
  await expectWorkingServer(await install(folder, join(folder, tarball.trim()), { without }), folder);
});
