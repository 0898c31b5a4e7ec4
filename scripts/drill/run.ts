import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { healthRoutes } from '@contract/core/health';
import { ApiClient, signIn } from '../lib/api-client';
import { certificatesIn } from '../lib/certificates';
import { createCompanyByCli, runCli } from '../lib/server-process';
import { Conversations } from './conversations';
import { Layout } from './layout';
import { publicPort, type Site } from './site';
import { waitFor } from './wait';

/** Long enough for the others to notice the loss, so that a late stall is measured too. */
const shortestOutageMs = 10_000;

const folder = process.argv[2]!;
const layout = new Layout(folder, certificatesIn(join(folder, 'certificates')));

const appNode = { port: 4000, servicesAt: ({ services }: Site) => [services.app] };
const database = { port: 5432, servicesAt: ({ services }: Site) => [services.database] };
const mediaServer = { port: 8080, servicesAt: (site: Site) => site.mediaServer };

// The nodes reach each other through the database, so there is no broker to kill.
const failures = [
  { name: 'an app node', limit: 10, part: appNode, where: async () => layout.appSites[0]! },
  { name: 'the other app node', limit: 10, part: appNode, where: async () => layout.appSites[1]! },
  { name: 'the primary database', limit: 60, part: database, where: () => layout.siteWithRole('leader') },
  { name: 'the synchronous standby', limit: 60, part: database, where: () => layout.siteWithRole('sync_standby') },
  { name: 'the leading media server', limit: 60, part: mediaServer, where: () => layout.siteLeadingMedia() },
];

async function drill(): Promise<boolean> {
  console.log('Starting three sites…');
  await layout.start();
  const urls = layout.sites.map(({ address }) => `https://${address}:${publicPort}`);
  for (const url of urls) await waitFor(url, () => new ApiClient(url).call(healthRoutes.ready));
  const admin = await signIn(urls[0]!, await createCompanyByCli(layout.sites[0]!.appVariables, 'drill'));
  const conversations = new Conversations();
  await conversations.start(admin, urls);

  const report = [];
  for (const { name, limit, part, where } of failures) {
    await conversations.flowingSince(Date.now());
    const site = await where();
    const services = part.servicesAt(site);
    console.log(`Killing ${name}…`);
    const killedAt = Date.now();
    await Promise.all(services.map((service) => service.kill()));
    await sleep(shortestOutageMs);
    if (await site.listensOn(part.port)) throw new Error(`The kill did not end ${name}`);
    await conversations.flowingSince(Date.now());
    const textSeconds = conversations.longestWaitSince(killedAt, 'text');
    const voiceSeconds = conversations.longestWaitSince(killedAt, 'voice');
    // While the victim is still down, so that only the surviving copies count.
    report.push({ killed: name, ...(await conversations.readBack()), textSeconds, voiceSeconds, limit });
    for (const service of services) service.start();
    await layout.untilWhole();
  }
  await conversations.finish();

  console.log(await runCli(layout.sites[0]!.appVariables, 'backup', join(folder, 'backup.tar.gz')));
  const atEnd = await conversations.readBack();
  console.table([...report, { killed: 'at the end', ...atEnd }]);
  return (
    [...report, atEnd].every(({ lost, doubled }) => lost + doubled === 0) &&
    report.every(({ textSeconds, voiceSeconds, limit }) => Math.max(textSeconds, voiceSeconds) < limit)
  );
}

const interrupted = new Promise<void>((resolve) =>
  process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve()),
);
// Whatever goes wrong, the services must still be stopped.
const crashed = new Promise<never>((_, reject) => process.on('uncaughtException', reject));
const passed = await Promise.race([drill(), interrupted, crashed]).catch((error: unknown) => console.error(error));
await layout.stop();
console.log(passed ? 'The drill passed.' : 'The drill failed.');
process.exit(passed ? 0 : 1);
