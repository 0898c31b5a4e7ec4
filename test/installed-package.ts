import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { signIn } from '../scripts/lib/api-client';
import { createCompanyByCli, startServerProcess } from '../scripts/lib/server-process';
import { connectDevices, startChat } from './chat-devices';
import { withPeople } from './people';

// As from an operator's shell, without what `npm test` has set.
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV$)/.test(name))),
  ONNXRUNTIME_NODE_INSTALL: 'skip',
};

export const run = async (cwd, program, ...args) =>
  (await promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;

export function outsideFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'installed-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Installs a tarball or a git URL into `folder`, and returns the binary. */
export async function install(folder, source, { without = [] } = {}) {
  const empty = join(folder, 'empty');
  mkdirSync(empty);
  writeFileSync(join(empty, 'package.json'), '{"version": "0.0.0"}');
  const overrides = Object.fromEntries(without.map((name) => [name, `file:${empty}`]));
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ private: true, overrides }));
  await run(folder, 'npm', 'install', '--prefer-offline', '--no-audit', '--no-fund', source);
  return join(folder, 'node_modules/.bin/employee-communication');
}

/** From empty data to the web app and a message with two ticks, with nothing but this binary. */
export async function expectWorkingServer(binary, folder) {
  expect(await run(folder, binary, '--version')).toMatch(/^\d+\.\d+\.\d+/);
  const variables = { CLI: binary, DATA_DIR: join(folder, 'data'), LOG_LEVEL: 'warn' };
  const server = await startServerProcess(variables);
  onTestFinished(() => server.stop());

  const page = await (await fetch(`${server.url}/chats`, { headers: { accept: 'text/html' } })).text();
  const script = await fetch(server.url + /<script src="(\/[^"]+)"/.exec(page)[1]);
  expect([script.status, script.headers.get('content-type')]).toEqual([200, expect.stringContaining('javascript')]);
  await script.arrayBuffer();

  const admin = await signIn(server.url, await createCompanyByCli(variables, 'installed'));
  const { anna } = await withPeople(admin, ['Anna']);
  const chat = await startChat(admin, [anna]);
  const [sender, recipient] = await connectDevices(admin, anna);
  const { seq } = await sender.send(chat, 'Hallo');
  const [received] = await recipient.got('message:new');
  await recipient.receive(received);
  expect([received.text, await sender.got('message:delivered')]).toEqual(['Hallo', [{ chatId: chat.id, seq }]]);
}
