import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { forCompilers } from './for-compilers';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in the app's folder, without letting it call home. */
export function runExpo(args: string[], environment: Record<string, string> = {}): void {
  execFileSync(process.execPath, [expoCli, ...args], {
    cwd: 'mobile',
    stdio: ['inherit', 2, 2],
    env: {
      ...process.env,
      ...forCompilers,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      STORYBOOK_DISABLE_TELEMETRY: '1',
      ...environment,
    },
  });
}
