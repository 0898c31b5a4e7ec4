import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export type Certificates = Record<'ca' | 'cert' | 'key', string>;

export const certificatesIn = (folder: string): Certificates => ({
  ca: join(folder, 'ca.crt'),
  cert: join(folder, 'site.crt'),
  key: join(folder, 'site.key'),
});

/** A private authority and one certificate for these IP addresses, made as an operator makes them. */
export function makeCertificates(folder: string, addresses: string[]): Certificates {
  execFileSync('deploy/make-certificates.sh', [folder, ...addresses], { stdio: 'pipe' });
  return certificatesIn(folder);
}
