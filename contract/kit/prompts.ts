import { z } from 'zod';
import { defineRefusals } from './refusal';
import { because } from './validation';

// A prompt is what an admin builds a survey or a form from: a question or a field.

export const promptLimits = { count: 50, labelLength: 300, options: 100, optionLength: 200 } as const;

export const refusePrompt = defineRefusals({
  'too-few-options': [400, 'Write at least two different options'],
  'prompts-changed': [409, 'This was changed while you filled it in. Check it and submit again'],
});

export const promptDraftSchema = z.object({
  label: z.string().normalize('NFC').trim().min(1).max(promptLimits.labelLength),
  options: z
    .array(z.string().normalize('NFC').trim().max(promptLimits.optionLength))
    .overwrite((options) => [...new Set(options.filter(Boolean))])
    .max(promptLimits.options)
    .default([]),
});

/** A list of prompts in which those of the `choiceTypes`, and only they, have options. */
export const promptListSchema = <Draft extends z.ZodType<{ type: string; options: string[] }>>(
  draft: Draft,
  choiceTypes: readonly string[],
) =>
  z
    .array(
      draft
        .overwrite((prompt) => (choiceTypes.includes(prompt.type) ? prompt : { ...prompt, options: [] }))
        .refine(
          ({ type, options }) => !choiceTypes.includes(type) || options.length > 1,
          because(refusePrompt('too-few-options'), ['options']),
        ),
    )
    .min(1)
    .max(promptLimits.count);
