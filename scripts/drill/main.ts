import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildServer } from '../lib/build-server';
import { makeCertificates } from '../lib/certificates';
import { missingPrograms, siteAddresses } from './layout';

const missing = missingPrograms();
if (missing.length > 0) {
  console.error(`The drill needs ${missing.join(', ')} on the PATH. See docs/redundant-hosting.md.`);
  process.exit(1);
}

await buildServer();
const folder = mkdtempSync(join(tmpdir(), 'drill-'));
// On loopback, connections come from 127.0.0.1, and etcd checks its peers' addresses.
const { ca } = makeCertificates(join(folder, 'certificates'), [...Object.values(siteAddresses), '127.0.0.1']);

// A process of its own, because Node reads the authorities that it trusts only at start.
const env = { ...process.env, NODE_EXTRA_CA_CERTS: ca };
const drill = fork(fileURLToPath(new URL('run.ts', import.meta.url)), [folder], { env, detached: true });
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => drill.kill(signal));
const [code] = (await once(drill, 'exit')) as [number | null];

if (code === 0) rmSync(folder, { recursive: true, force: true });
else console.error(`Each service’s log is under ${folder}.`);
process.exitCode = code ?? 1;
