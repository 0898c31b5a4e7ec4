import { resolve } from 'node:path';
import { z } from 'zod';
import { isLoopback } from './addresses';
import { OperatorError } from './operator-error';

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const addressList = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .refine(
    (list) => list.length > 0 && list.every((entry) => addressOrRange.safeParse(entry).success),
    'expected IP addresses or ranges, such as 10.0.0.1,10.0.1.0/24',
  );

/** The address of another service, whose traffic must not cross a network in the clear. */
export const serviceUrl = (example: string) =>
  z
    .url({ protocol: /^https?$/, error: `expected ${example}`, abort: true })
    .refine(
      (url) => new URL(url).protocol === 'https:' || isLoopback(new URL(url).hostname),
      'a service on another machine needs https',
    );

const setTogether = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
] as const;

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('expected a port number').int().min(0).max(65_535).default(4000),
    DATA_DIR: z.string().optional(),
    DATABASE_URL: z
      .url({ protocol: /^postgres(ql)?$/, error: 'expected postgres://USER:PASSWORD@HOST:PORT/DATABASE' })
      .optional(),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TLS_PROXY: addressList.default([]),
    S3_URL: serviceUrl('https://HOST/BUCKET').optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    DISK_RESERVE_MB: z.coerce.number('expected a number of megabytes').int().min(0).default(100),
    STORAGE_PER_PERSON_GB: z.coerce.number('expected a number of gigabytes').positive().default(10),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .superRefine((settings, issues) => {
    for (const names of setTogether) {
      const given = names.find((name) => settings[name]);
      for (const name of names)
        if (given && !settings[name])
          issues.addIssue({ code: 'custom', path: [name], message: `needed with ${given}` });
    }
  });

export type Environment = Record<string, string | undefined>;

/** Reads settings from variables, naming the ones that are wrong. A module passes its own schema. */
export function readSettings<Schema extends z.ZodObject>(schema: Schema, environment: Environment): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  throw new OperatorError(result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
}

export function readConfig(environment: Environment, { demo = false } = {}) {
  const settings = readSettings(environmentSchema, environment);
  return {
    environment,
    demo,
    host: settings.HOST,
    port: settings.PORT,
    dataDir: resolve(settings.DATA_DIR ?? (demo ? 'data-demo' : 'data')),
    databaseUrl: settings.DATABASE_URL,
    tls: settings.TLS_CERT_FILE ? { certFile: settings.TLS_CERT_FILE, keyFile: settings.TLS_KEY_FILE! } : undefined,
    tlsProxies: settings.TLS_PROXY,
    s3: settings.S3_URL
      ? {
          url: settings.S3_URL,
          accessKeyId: settings.S3_ACCESS_KEY_ID!,
          secretAccessKey: settings.S3_SECRET_ACCESS_KEY!,
          region: settings.S3_REGION,
        }
      : undefined,
    diskReserveBytes: settings.DISK_RESERVE_MB * 2 ** 20,
    gigabytesPerPerson: settings.STORAGE_PER_PERSON_GB,
    logLevel: settings.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof readConfig>;
