import { parseBuffer } from 'music-metadata';
import { chatLimits } from '@contract/modules/chat/limits';
import { refuseChat } from '@contract/modules/chat/refusals';
import type { Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { getOwnUpload } from '@server/core/media/media.queries';
import { readMediaBytes } from '@server/core/media/media.service';

const mimeType = 'audio/mp4';
// Recorders start and stop a little late, and encoders pad.
const secondsShort = 0.5;
const secondsOver = 1;

/** Checks that the caller's upload is a clip that every platform plays, and returns its length in milliseconds. */
export async function prepareVoiceClip(ctx: Context, caller: Caller, key: string): Promise<number> {
  const media = await getOwnUpload(ctx, caller, key);
  // Android's recorder writes the same container brand as for a video.
  if (media.mimeType !== mimeType && media.mimeType !== 'video/mp4') throw refuseChat('not-a-voice-clip');

  const bytes = await readMediaBytes(ctx, media);
  const parsed = await parseBuffer(bytes, { mimeType }, { duration: true, skipCovers: true }).catch(() => undefined);
  const { codec, hasVideo, duration } = parsed?.format ?? {};
  if (codec !== 'MPEG-4/AAC' || hasVideo || !duration) throw refuseChat('not-a-voice-clip');

  const { voiceMinSeconds, voiceMaxSeconds } = chatLimits;
  if (duration < voiceMinSeconds - secondsShort) throw refuseChat('voice-too-short', { seconds: voiceMinSeconds });
  if (duration >= voiceMaxSeconds + secondsOver) throw refuseChat('voice-too-long', { minutes: voiceMaxSeconds / 60 });

  // A file that a record already holds, such as a document, keeps its type.
  if (media.mimeType !== mimeType && media.unattachedSince)
    await ctx.db.updateTable('media').set({ mimeType }).where('key', '=', key).execute();
  return Math.round(Math.min(duration, voiceMaxSeconds) * 1000);
}
