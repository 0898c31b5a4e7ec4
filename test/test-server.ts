import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, inject } from 'vitest';
import { moduleIds } from '@contract/module-ids';
import { createCompany } from '@server/core/companies/companies.service';
import { choresOf, runNextJob } from '@server/core/jobs/runner';
import { openNode } from '@server/node';
import { readConfig } from '@server/platform/config';
import { ApiClient, signIn } from '../scripts/lib/api-client';
import { withPeople } from './people';
import { freshStorage } from './storage';

/** The real server in this process, on a database of its own, with a clock that a test can move. */
class TestServer {
  offsetMs = 0;
  clock = { now: () => new Date(Date.now() + this.offsetMs) };

  async start(variables) {
    this.variables = variables;
    this.node = await openNode(readConfig({ PORT: '0', LOG_LEVEL: 'warn', ...variables }), this.clock);
    this.ctx = this.node.ctx;
    this.port = await this.node.listen();
    this.url = `http://127.0.0.1:${this.port}`;
    this.stranger = new ApiClient(this.url);
  }

  /** On the same port and data. */
  async restart() {
    await this.node.close();
    await this.start({ ...this.variables, PORT: String(this.port) });
  }

  advanceClock(ms) {
    this.offsetMs += ms;
  }

  /** Nothing runs in the background: this runs every chore once, and the jobs that are due. */
  async runBackgroundWork() {
    for (const chore of choresOf(this.ctx)) await chore.run(this.ctx);
    while (await runNextJob(this.ctx));
  }

  /** A new company with every module on. See `withPeople`. */
  async company(...people) {
    const companyCode = randomUUID().slice(0, 8);
    const { password } = await createCompany(this.ctx, {
      code: companyCode,
      name: 'Test AG',
      admin: 'admin',
      modules: [...moduleIds],
    });
    return withPeople(await signIn(this.url, { companyCode, username: 'admin', password }), people);
  }
}

/** Call it once at the top of a test file. Each test then makes a company of its own. */
export function useServer(variables = {}) {
  const server = new TestServer();
  beforeAll(async () => server.start({ ...(await freshStorage(inject('storage'))), ...variables }));
  afterAll(() => server.node.close());
  return server;
}

export const nextEvent = (socket, name) => new Promise((resolve) => socket.once(name, resolve));

/** A list that fills with the payloads of an event. */
export function collect(socket, name) {
  const payloads = [];
  socket.on(name, (payload) => payloads.push(payload));
  return payloads;
}
