import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { isLoopback } from '../addresses';
import type { Config } from '../config';
import { OperatorError } from '../operator-error';

/** The certificate to serve with, if any. Throws where passwords would cross a network in the clear. */
export function transportSecurityOf({ tls, tlsProxies, host, demo }: Config): { cert: Buffer; key: Buffer } | null {
  if (!tls) {
    if (isLoopback(host) || tlsProxies.length > 0 || demo) return null;
    throw new OperatorError(
      `HOST: ${host} can be reached from other machines, so traffic must be encrypted. ` +
        'Set TLS_CERT_FILE and TLS_KEY_FILE, or name the proxy that ends TLS in TLS_PROXY.',
    );
  }
  try {
    const credentials = { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) };
    createSecureContext(credentials);
    return credentials;
  } catch (error) {
    throw new OperatorError(`TLS_CERT_FILE, TLS_KEY_FILE: ${(error as Error).message}`);
  }
}
