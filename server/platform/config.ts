import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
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
    logLevel: settings.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof readConfig>;
