import sharp from 'sharp';
import { postDraftSchema } from '@contract/modules/news/routes';
import type { Context } from '@server/core/context';
import { storeUpload } from '@server/core/media/media.service';
import type { SampleCompany } from '@server/core/part';
import { publishPost } from './posts.service';
import { addComment, setLike } from './reactions.service';

const mountains = `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720" viewBox="0 0 160 90">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6E8EFB"/><stop offset=".75" stop-color="#FBCFE8"/></linearGradient>
  <rect width="160" height="90" fill="url(#sky)"/><circle cx="118" cy="30" r="10" fill="#FEF3C7"/>
  <path d="M0 62l22-22 14 12 26-32 24 30 12-9 24 20 16-13 22 17v25H0z" fill="#7C7FD8"/>
  <path d="M62 20l10 12.500-6-2-4 6-5-6-5 1.800zM22 40l7 6-5-.500-2 3-3-3-3 .500z" fill="#F8FAFC"/>
  <path d="M0 70q30-12 62-2t98-4v26H0z" fill="#4F46A5"/><path d="M0 82q48-12 88-3t72-2v13H0z" fill="#2E2A72"/>
  <path d="M22 80l5-16 5 16zM31 79l4-12 4 12zM128 83l5-17 5 17z" fill="#1E1B4B"/></svg>`;

export async function addSample(ctx: Context, { people, groupIds }: SampleCompany): Promise<void> {
  const publish = (draft: object) =>
    publishPost(ctx, people.admin, postDraftSchema.parse({ targetGroupIds: [], ...draft }));

  await publish({
    title: 'Welcome to our staff app',
    body: 'News, chats, the handbook and your requests are now in one place. You need no e-mail address and no private number.\n\nIf something is unclear, write to Sandra in the chat.',
    pinned: true,
  });
  await publish({
    title: 'New handover time on ward 2',
    body: 'From Monday the afternoon handover starts at 13:45, so that the early shift can leave on time.',
    targetGroupIds: [groupIds.care],
  });

  const picture = await storeUpload(ctx, people.admin, {
    name: 'mountains.png',
    claimedType: 'image/png',
    bytes: await sharp(Buffer.from(mountains)).png().toBuffer(),
  });
  const outing = await publish({
    title: 'Our team day goes to the Rigi',
    body: 'We go on two days, so that everyone can come whatever their shift. The train and lunch are on us.\n\nTell your team lead by the end of the month which day suits you.',
    imageKeys: [picture.key],
  });
  for (const person of [people.luca, people.joana, people.marc, people.priya])
    await setLike(ctx, person, outing.id, true);
  await addComment(ctx, people.joana, outing.id, { text: 'Que boa ideia! Posso levar a minha filha?' });
}
