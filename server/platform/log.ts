import { destination, pino, type Logger } from 'pino';
import type { Config } from './config';

export type Log = Logger;

/** A database error's details quote the row, and those of class 22 the value, so neither is logged. */
function describeError(error: Error & { code?: unknown }) {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  const quotesValue = /^22[0-9A-Z]{3}$/.test(String(error.code));
  return {
    type: error.name,
    code: error.code,
    message: quotesValue ? 'invalid data' : error.message,
    stack: frames?.join('\n'),
  };
}

/** Logs go to stderr, so that a command's output stays readable by programs. */
export const createLog = (config: Config): Log =>
  pino({ level: config.logLevel, serializers: { err: describeError } }, destination(2));
