import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from 'vitest';

test('the failover drill loses and doubles nothing', async ({ signal }) => {
  const drill = spawn(process.execPath, ['--import', 'tsx', 'scripts/drill/main.ts'], { stdio: 'inherit', signal });
  expect(await once(drill, 'exit')).toEqual([0, null]);
});
