import type { z } from 'zod';
import { refuse } from '@contract/core/refusals';
import { limits } from '@contract/limits';
import { Refusal } from './refusal';

/** Gives a zod `refine` its cause: `.refine(isPositive, because(refuseForm('amount-not-positive')))`. */
export const because = (refusal: Refusal, path?: PropertyKey[]) => ({ params: { refusal }, path });

/** Names the cause of a failed rule, so that the server and a form say the same thing. */
export function refusalOfIssue(issue: z.core.$ZodRawIssue): Refusal {
  switch (issue.code) {
    case 'custom':
      return issue.params?.refusal instanceof Refusal ? issue.params.refusal : refuse('invalid-value');
    case 'invalid_type':
      return issue.input == null ? refuse('required') : refuse('wrong-type', { expected: issue.expected });
    case 'too_small': {
      const min = Number(issue.minimum);
      if (issue.origin === 'string') return min === 1 ? refuse('required') : refuse('text-too-short', { min });
      return refuse(issue.origin === 'array' ? 'too-few' : 'number-too-small', { min });
    }
    case 'too_big': {
      const max = Number(issue.maximum);
      if (issue.origin === 'string') return refuse('text-too-long', { max });
      return refuse(issue.origin === 'array' ? 'too-many' : 'number-too-big', { max });
    }
    default:
      return refuse(issue.input == null ? 'required' : 'invalid-value');
  }
}

// PostgreSQL stores neither NUL nor half a surrogate pair.
// eslint-disable-next-line no-control-regex
const unstorable = /[\u0000\uD800-\uDFFF]/u;

function checkStorable(value: unknown, depth: number, seen = { values: 0 }): void {
  // Each value can cost far more to check than it took to send.
  if (++seen.values > limits.jsonValues) throw refuse('request-too-large');
  if (typeof value === 'string') {
    if (unstorable.test(value)) throw refuse('broken-text');
  } else if (typeof value === 'object' && value !== null && !ArrayBuffer.isView(value)) {
    if (depth > limits.jsonDepth) throw refuse('nested-too-deep', { max: limits.jsonDepth });
    if (!Array.isArray(value)) for (const key of Object.keys(value)) checkStorable(key, depth);
    for (const inner of Object.values(value)) checkStorable(inner, depth + 1, seen);
  }
}

const reportedIssues = 20;

/** The one gate for what comes from outside. Throws a 400 that names each field's cause. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  checkStorable(value, 1);
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  // Naming a cause needs the input, and options would slow down every valid request.
  const { issues } = schema.safeParse(value, { reportInput: true }).error!;
  const causes = issues
    .slice(0, reportedIssues)
    .map((issue) => [issue.path.join('.') || 'input', refusalOfIssue(issue as z.core.$ZodRawIssue).message] as const);
  const [field, cause] = causes[0]!;
  throw new Refusal(400, { ...refuse('invalid', { field, cause }).body, fields: Object.fromEntries(causes.reverse()) });
}
