import { z } from 'zod';
import { idListSchema, idSchema, timeSchema } from '@contract/kit/fields';
import { because } from '@contract/kit/validation';
import { chatLimits } from './limits';
import { refuseChat } from './refusals';

const largestNumber = 2 ** 31 - 1;

/** A `seq` or `rev` in a body or an event. */
export const seqSchema = z.number().int().min(0).max(largestNumber);
/** The same in a path or a query. */
export const seqTextSchema = z.coerce.number().int().min(0).max(largestNumber);

const contentKindSchema = z.enum(['text', 'image', 'voice']);

const systemLineSchema = z.object({
  type: z.enum([
    'created',
    'renamed',
    'photo-changed',
    'photo-removed',
    'added',
    'removed',
    'left',
    'admin-granted',
    'admin-revoked',
    'only-admins-write',
    'everyone-writes',
  ]),
  /** `null` when nobody in the chat did it: a team chat followed its group, or a member took over as admin. */
  actorId: idSchema.nullable(),
  /** The first few whom it concerns, of `userCount`. */
  userIds: z.array(idSchema),
  userCount: z.number(),
  /** The group's name, for `created` and `renamed`. */
  name: z.string().optional(),
});
export type SystemLine = z.infer<typeof systemLineSchema>;

const quoteSchema = z.object({
  senderId: idSchema,
  kind: contentKindSchema,
  /** Its start. */
  text: z.string().nullable(),
  mediaKey: idSchema.nullable(),
  durationSec: z.number().nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;

/** As one viewer sees it. Optional fields are left out where they do not apply, which keeps events small. */
export const messageSchema = z.object({
  id: idSchema,
  chatId: idSchema,
  seq: z.number(),
  rev: z.number(),
  /** `null` for a system line. */
  senderId: idSchema.nullable(),
  clientId: idSchema,
  kind: z.enum([...contentKindSchema.options, 'system']),
  /** A photo's caption too. */
  text: z.string().nullable(),
  mediaKey: idSchema.nullable(),
  /** Measured by the server, and rounded. */
  durationSec: z.number().nullable(),
  createdAt: timeSchema,
  /**
   * A snapshot that no event renews, so draw ticks with `tickOf` instead. Filled in pages of a direct chat, and of
   * a small group for one's own messages; message info has them for any size.
   */
  deliveredTo: z.array(idSchema),
  readBy: z.array(idSchema),

  system: systemLineSchema.optional(),
  /** A photo's pixels. Its thumbnail is `GET /media/:key?size=thumbnail`. */
  width: z.number().optional(),
  height: z.number().optional(),
  durationMs: z.number().optional(),
  waveform: z.array(z.number()).optional(),
  /** Of a voice message: the viewer has listened to it, or for its sender, someone else has. It never goes back. */
  played: z.boolean().optional(),
  replyToSeq: z.number().optional(),
  /** Missing beside `replyToSeq` when the source is deleted or from before the viewer's time. */
  quote: quoteSchema.optional(),
  /** The text names them as `@Display Name`. */
  mentionIds: z.array(idSchema).optional(),
  /** The most frequent first. Message info says who. */
  reactions: z.array(z.object({ emoji: z.string(), count: z.number(), mine: z.boolean() })).optional(),
  editedAt: timeSchema.optional(),
  /** A deleted message keeps its place, sender and kind, and nothing else. */
  deleted: z.literal(true).optional(),
});
export type Message = z.infer<typeof messageSchema>;

/** Counts as people do, an emoji as one. */
export const isTextTooLong = (text: string): boolean =>
  text.length > chatLimits.textLength && [...text].length > chatLimits.textLength;

const textSchema = z
  .string()
  .refine((text) => !isTextTooLong(text), because(refuseChat('message-too-long', { max: chatLimits.textLength })));

const mentionIdsSchema = idListSchema(chatLimits.mentions);

export const newMessageSchema = z
  .object({
    chatId: idSchema,
    clientId: idSchema,
    kind: contentKindSchema,
    text: textSchema.nullish(),
    /** From `POST /media`. On `upload-not-found`, upload again and resend. */
    mediaKey: idSchema.nullish(),
    /** Accepted, but the server measures the clip itself. */
    durationSec: z.number().nullish(),
    waveform: z.array(z.number().int().min(0).max(chatLimits.waveformPeak)).max(chatLimits.waveformBars).optional(),
    replyToSeq: seqSchema.optional(),
    mentionIds: mentionIdsSchema.optional(),
  })
  .refine(({ kind, text }) => kind !== 'text' || Boolean(text?.trim()), because(refuseChat('message-empty'), ['text']))
  .refine(
    ({ kind, mediaKey }) => (kind === 'text') === !mediaKey,
    because(refuseChat('message-file-mismatch'), ['mediaKey']),
  );
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageEditSchema = z.object({
  text: textSchema.refine((text) => text.trim() !== '', because(refuseChat('message-empty'))),
  /** Left out, the mentions stay. */
  mentionIds: mentionIdsSchema.optional(),
});

export const emojiSchema = z
  .string()
  .max(32)
  .refine((text) => z.emoji().safeParse(text).success && !/^[\d#*]+$/.test(text), because(refuseChat('not-an-emoji')));

export const messageInfoSchema = z.object({
  /** Everyone who has it or is still waited for, so "12 of 14" counts these. Only the sender gets any. */
  recipients: z.array(
    z.object({ userId: idSchema, state: z.enum(['missing', 'delivered', 'read']), listened: z.boolean() }),
  ),
  deliveredTo: z.array(idSchema),
  readBy: z.array(idSchema),
  reactions: z.array(z.object({ userId: idSchema, emoji: z.string() })),
});
export type MessageInfo = z.infer<typeof messageInfoSchema>;
