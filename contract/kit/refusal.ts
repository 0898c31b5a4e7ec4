import { z } from 'zod';

export const refusalBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalBody = z.infer<typeof refusalBodySchema>;
export type RefusalParams = NonNullable<RefusalBody['params']>;

/** A "no" with a cause, thrown on the server and rebuilt in the app, which translates it by `code`. */
export class Refusal extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.message);
    this.code = body.code;
  }

  /** The same refusal, pinned to the form field that caused it. */
  onField(field: string): Refusal {
    return new Refusal(this.status, { ...this.body, fields: { [field]: this.message } });
  }
}

type Catalogue = Record<string, readonly [status: number, english: string]>;

/** Declares refusals by code. `{{name}}` in the English text is filled from the parameters. */
export function defineRefusals<const Entries extends Catalogue>(catalogue: Entries) {
  const refuse = (code: keyof Entries & string, params?: RefusalParams): Refusal => {
    const [status, english] = catalogue[code]!;
    const message = english.replace(/{{(\w+)}}/g, (_, name: string) => String(params?.[name]));
    return new Refusal(status, { code, message, params });
  };
  return Object.assign(refuse, { catalogue });
}
