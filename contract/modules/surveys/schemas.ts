import { z } from 'zod';
import { audienceSchema, idSchema, nameSchema, timeSchema } from '@contract/kit/fields';
import { instantSchema } from '@contract/kit/instant';
import { promptDraftSchema, promptListSchema } from '@contract/kit/prompts';
import { surveyLimits } from './limits';

export const questionTypes = ['single', 'multi', 'scale', 'text'] as const;
export const choiceQuestionTypes = ['single', 'multi'] as const;

const questionDraftSchema = promptDraftSchema.extend({ type: z.enum(questionTypes) });
const questionSchema = questionDraftSchema.extend({ id: idSchema });
export type Question = z.infer<typeof questionSchema>;

export const surveyDraftSchema = z.object({
  title: nameSchema,
  anonymous: z.boolean(),
  questions: promptListSchema(questionDraftSchema, choiceQuestionTypes),
  targetGroupIds: audienceSchema.default([]),
  closesAt: instantSchema,
});
export type SurveyDraft = z.infer<typeof surveyDraftSchema>;

export const surveySchema = z.object({
  id: idSchema,
  title: z.string(),
  anonymous: z.boolean(),
  questions: z.array(questionSchema),
  targetGroupIds: z.array(idSchema),
  closesAt: timeSchema,
  isClosed: z.boolean(),
  hasAnswered: z.boolean(),
  responseCount: z.number(),
  hasResults: z.boolean(),
});
export type Survey = z.infer<typeof surveySchema>;

export const answerSchema = z.object({
  questionId: idSchema,
  value: z.union([z.string(), z.array(z.string()), z.number()]),
});
export type Answer = z.infer<typeof answerSchema>;

export const scaleSteps = Array.from({ length: surveyLimits.scaleSteps }, (_, index) => index + 1);

/** What can be picked, in the order in which results count it. */
export const choicesOf = ({ type, options }: Question): (string | number)[] =>
  type === 'scale' ? scaleSteps : options;

function valueSchemaOf({ type, options }: Question): z.ZodType<Answer['value'], Answer['value'] | undefined> {
  switch (type) {
    case 'single':
      return z.enum(options);
    case 'multi':
      // In the survey's order, since the order of taps would tell people apart.
      return z
        .array(z.enum(options))
        .default([])
        .transform((picked) => options.filter((option) => picked.includes(option)));
    case 'scale':
      return z.literal(scaleSteps);
    case 'text':
      return z.string().trim().max(surveyLimits.textLength).default('');
  }
}

/** From values by question id to the answers that are stored. Multiple choice and free text may be left empty. */
export const answersSchemaOf = (questions: Question[]) =>
  z
    .object(Object.fromEntries(questions.map((question) => [question.id, valueSchemaOf(question)])))
    .transform((values) => ({
      answers: questions
        .map(({ id }): Answer => ({ questionId: id, value: values[id]! }))
        .filter(({ value }) => typeof value === 'number' || value.length > 0),
    }));
