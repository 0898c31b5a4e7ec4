import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const generated = /^(node_modules|dist|ios|android|expo-env\.d\.ts|\..*)$/;

/** The source files under a folder, in a fixed order. */
export function sourceFiles(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !generated.test(name))
    .flatMap((entry) => (entry.isDirectory() ? sourceFiles(join(folder, entry.name)) : join(folder, entry.name)))
    .sort();
}

/** Runs `build` unless `output` was last built from exactly these files. */
export async function buildIfChanged(output: string, inputs: string[], build: () => Promise<void>): Promise<void> {
  const hash = inputs
    .reduce((sum, file) => sum.update(file).update(readFileSync(file)), createHash('sha256'))
    .digest('hex');
  const stampFile = join('.cache', `${output.replaceAll('/', '-')}.hash`);
  if (existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === hash) return;
  await build();
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stampFile, hash);
}
