import type { ClientConfig } from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { isLoopback } from '../addresses';

/** With these PostgreSQL notices within seconds that a node's machine is gone. */
const deadPeerDetection = { tcp_keepalives_idle: '5', tcp_keepalives_interval: '1', tcp_user_timeout: '10000' };

/** Beyond this machine, TLS with a verified certificate, unless the URL's `sslmode` says otherwise. */
export function connectionSettingsOf(url: string, parameters: Record<string, string> = {}): ClientConfig {
  const settings = parseIntoClientConfig(url);
  const host = settings.host || 'localhost';
  const ssl = settings.ssl ?? !(host.startsWith('/') || isLoopback(host));
  const options = Object.entries({ ...deadPeerDetection, ...parameters }).map(([name, value]) => `-c ${name}=${value}`);
  return {
    ...settings,
    host,
    // Without `host`, the certificate of a server named by its IP address is checked against "localhost".
    ssl: ssl && { ...(ssl !== true && ssl), host },
    options: [...options, settings.options ?? ''].join(' '),
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 5_000,
  };
}
