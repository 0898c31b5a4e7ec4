// Asks once, and only in a terminal: the server itself never downloads anything.
import { spawnSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline/promises';
import { translationSettings } from '@server/modules/translation/settings';
import { readConfig } from '@server/platform/config';

const askedFile = '.cache/translation-offered';
const { modelFolder, libreTranslateUrl } = translationSettings(readConfig(process.env, { demo: true }));

if (
  process.stdin.isTTY &&
  process.stdout.isTTY &&
  !libreTranslateUrl &&
  !existsSync(modelFolder) &&
  !existsSync(askedFile)
) {
  const terminal = createInterface(process.stdin, process.stdout);
  const answer = await terminal
    .question('Download the translation model now (about 640 MB)? [y/N] ', { signal: AbortSignal.timeout(20_000) })
    .catch(() => '');
  terminal.close();
  writeFileSync(askedFile, '');
  if (/^y/i.test(answer))
    spawnSync(process.execPath, ['dist/cli.js', 'translation', 'install', '--demo'], { stdio: 'inherit' });
}
