import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import type { Certificates } from '../lib/certificates';
import { postgresAccount } from '../lib/postgres';
import { readEnvFile, Service } from './service';

const mediaNames = ['media-master', 'media-volume', 'media-filer'] as const;
const serviceNames = ['etcd', 'database', 'proxy', 'app', ...mediaNames] as const;
export const publicPort = 8443;

/** One of the three servers, on a loopback address of its own, set up as docs/redundant-hosting.md says. */
export class Site {
  readonly services: Record<(typeof serviceNames)[number], Service>;
  private readonly config: string;

  constructor(
    readonly name: string,
    readonly address: string,
    private readonly folder: string,
    private readonly path: string,
  ) {
    this.config = join(folder, 'config');
    const postmaster = join(folder, 'data/database/data/postmaster.pid');
    const services = serviceNames.map((service) => [
      service,
      new Service(service, folder, path, service === 'database' ? postmaster : undefined),
    ]);
    this.services = Object.fromEntries(services) as Site['services'];
  }

  configure(shared: Record<string, string>, { ca, cert, key }: Certificates): void {
    const data = join(this.folder, 'data');
    const settings = {
      ...shared,
      SITE_NAME: this.name,
      SITE_ADDRESS: this.address,
      PUBLIC_ADDRESS: this.address,
      PUBLIC_PORT: publicPort,
      CONFIG_FOLDER: this.config,
      DATA_FOLDER: data,
    };
    const settingsFile = join(this.folder, 'site.env');
    const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
    for (const name of ['etcd', 'database', 'media', 'app']) mkdirSync(join(data, name), { recursive: true });
    writeFileSync(settingsFile, lines.join(''), { mode: 0o600 });
    execFileSync('deploy/configure-site.sh', [settingsFile]);

    const files = { 'ca.crt': ca, 'site.crt': cert, 'site.key': key, 'public.crt': cert, 'public.key': key };
    for (const [name, source] of Object.entries(files)) copyFileSync(source, join(this.config, name));
    const account = postgresAccount();
    if (!account) return;
    for (const path of [join(data, 'database'), ...Object.keys(files).map((name) => join(this.config, name))])
      chownSync(path, account.uid, account.gid);
  }

  get mediaServer(): Service[] {
    return mediaNames.map((name) => this.services[name]);
  }

  /** Whether anything still listens on a port. */
  async listensOn(port: number): Promise<boolean> {
    const socket = connect(port, this.address);
    return once(socket, 'connect')
      .then(
        () => true,
        () => false,
      )
      .finally(() => socket.destroy());
  }

  get appVariables(): Record<string, string> {
    return readEnvFile(join(this.config, 'app.env'));
  }

  async createBucket(): Promise<string> {
    const options = { env: { PATH: this.path }, timeout: 30_000 };
    return (await promisify(execFile)(join(this.config, 'create-bucket.sh'), options)).stdout;
  }

  /** Asks one of this site's servers directly, as another site would. */
  ask<Answer>(port: number, path: string): Promise<Answer> {
    const [ca, cert, key] = ['ca.crt', 'site.crt', 'site.key'].map((name) => readFileSync(join(this.config, name)));
    const options = { host: this.address, port, path, ca, cert, key, agent: false, signal: AbortSignal.timeout(5_000) };
    return new Promise((resolve, reject) => {
      get(options, (response) => resolve(json(response) as Promise<Answer>)).on('error', reject);
    });
  }
}
