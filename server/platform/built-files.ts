import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const builtFolder = () => dirname(createRequire(import.meta.url).resolve('#dist/cli.js'));

export const webAppFolder = (): string => join(builtFolder(), 'web');

/** The bundle of `server/**\/<name>.worker.ts`, to run in a thread or a child process. */
export const workerFile = (name: string): string => join(builtFolder(), `${name}.worker.js`);
