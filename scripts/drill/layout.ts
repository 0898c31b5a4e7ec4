import { randomBytes } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, symlinkSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { apiPrefix } from '@contract/kit/route';
import type { Certificates } from '../lib/certificates';
import { findPostgres } from '../lib/postgres';
import { Site } from './site';
import { waitFor } from './wait';

const programs = ['haproxy', 'patroni', 'etcd', 'weed', 'envsubst'];
const secrets = [
  'SUPERUSER_PASSWORD',
  'REPLICATION_PASSWORD',
  'APP_DATABASE_PASSWORD',
  'MEDIA_DATABASE_PASSWORD',
  'MEDIA_SECRET_KEY',
];
const searchPath = [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin'];

export const siteAddresses = { a: '127.0.71.1', b: '127.0.71.2', c: '127.0.71.3' };

export const missingPrograms = (): string[] => [
  ...programs.filter((program) => !searchPath.some((folder) => existsSync(join(folder, program)))),
  ...(findPostgres() ? [] : ['postgres']),
];

type Role = 'leader' | 'sync_standby' | 'replica';
interface MediaTopology {
  Topology: { DataCenters: { Racks: { DataNodes: unknown[] | null }[] }[] };
}

/** Three sites, each with a proxy, a database member and a media server. Two run an app node. */
export class Layout {
  readonly sites: Site[];
  readonly appSites: Site[];

  constructor(folder: string, certificates: Certificates) {
    const bin = join(folder, 'bin');
    mkdirSync(bin);
    chmodSync(folder, 0o755);
    chmodSync('dist/cli.js', 0o755);
    symlinkSync(resolve('dist/cli.js'), join(bin, 'employee-communication'));
    const path = [bin, ...searchPath].join(delimiter);

    const shared = {
      ...Object.fromEntries(secrets.map((name) => [name, randomBytes(24).toString('hex')])),
      SITE_A: siteAddresses.a,
      SITE_B: siteAddresses.b,
      SITE_C: siteAddresses.c,
      POSTGRES_PROGRAMS: findPostgres()!,
    };
    this.sites = Object.entries(siteAddresses).map(
      ([name, address]) => new Site(name, address, join(folder, name), path),
    );
    this.appSites = this.sites.slice(0, 2);
    for (const site of this.sites) site.configure(shared, certificates);
  }

  async start(): Promise<void> {
    for (const { services } of this.sites)
      for (const name of ['etcd', 'proxy', 'database'] as const) services[name].start();
    await this.untilDatabaseIsWhole();
    for (const service of this.sites.flatMap(({ mediaServer }) => mediaServer)) service.start();
    await this.untilMediaIsWhole();
    await waitFor('the bucket', async () => /"fsync":\s*true/.test(await this.sites[0]!.createBucket()));
    for (const { services } of this.appSites) services.app.start();
    await this.untilWhole();
  }

  /** Resolves once the layout could lose any one part again. */
  async untilWhole(): Promise<void> {
    await this.untilDatabaseIsWhole();
    await this.untilMediaIsWhole();
    for (const site of this.appSites) {
      await waitFor(
        `the app node at ${site.name}`,
        async () => (await site.ask<{ status: string }>(4000, `${apiPrefix}/health`)).status === 'ok',
      );
    }
  }

  async siteWithRole(role: Role): Promise<Site> {
    const members = await this.untilDatabaseIsWhole();
    return this.sites.find(({ name }) => name === members.find((member) => member.role === role)!.name)!;
  }

  /** The worst one to lose. */
  async siteLeadingMedia(): Promise<Site> {
    const { Leader } = await this.sites[0]!.ask<{ Leader: string }>(9333, '/cluster/status');
    return this.sites.find(({ address }) => Leader.startsWith(`${address}:`))!;
  }

  async stop(): Promise<void> {
    await Promise.all(this.sites.flatMap(({ services }) => Object.values(services).map((service) => service.kill())));
  }

  private untilDatabaseIsWhole() {
    return waitFor('a primary with two standbys, one synchronous', async () => {
      const { members } = await this.sites[0]!.ask<{ members: { name: string; role: Role }[] }>(8008, '/cluster');
      const primary = this.sites.find(({ name }) => name === members.find(({ role }) => role === 'leader')?.name);
      const { replication } = await primary!.ask<{ replication: { state: string }[] }>(8008, '/patroni');
      const isWhole =
        replication.filter(({ state }) => state === 'streaming').length === 2 &&
        members.some(({ role }) => role === 'sync_standby');
      return isWhole ? members : undefined;
    });
  }

  private async untilMediaIsWhole(): Promise<void> {
    await waitFor('three media servers', async () => {
      const { Topology } = await (await this.siteLeadingMedia()).ask<MediaTopology>(9333, '/dir/status');
      return (
        Topology.DataCenters.flatMap(({ Racks }) => Racks.flatMap(({ DataNodes }) => DataNodes ?? [])).length === 3
      );
    });
  }
}
