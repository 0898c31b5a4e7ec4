import { buildServer } from './lib/build-server';

await buildServer();
// Commands other than `serve` do not need the web app.
if (!process.argv.includes('--server-only')) await (await import('./lib/build-web')).buildWeb();
