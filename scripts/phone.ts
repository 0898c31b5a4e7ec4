// Serves the demo on the local network, and starts Expo with its address built in.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';
import { runExpo } from './lib/expo';

const address =
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
  Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
if (!address) throw new Error('This computer is on no network that a phone could reach.');

const serverUrl = `http://${address}:${process.env.PORT ?? 4000}`;
const server = spawn(process.execPath, ['dist/cli.js', 'serve', '--demo'], {
  env: { ...process.env, HOST: '0.0.0.0' },
  stdio: ['ignore', 'inherit', 'inherit'],
});

// Expo's output would bury the reason why the server did not start.
while (!(await fetch(serverUrl, { signal: AbortSignal.timeout(2_000) }).catch(() => undefined))) {
  if (server.exitCode !== null || server.signalCode) process.exit(1);
  await pause(200);
}

console.log(`The phone app will use ${serverUrl}.`);
try {
  runExpo(['start', ...process.argv.slice(2)], {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  });
} finally {
  server.kill();
}
