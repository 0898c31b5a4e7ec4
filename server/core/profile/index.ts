import { moduleEvents } from '@contract/core/modules';
import { profileRoutes } from '@contract/core/profile';
import { announceToCompany, emitTo } from '../announce';
import { transact } from '../context';
import { attachMedia, detachMedia } from '../media/attachments';
import { prepareImage } from '../media/images';
import type { Part } from '../part';
import { getUser } from '../people/people.queries';
import { handle } from '../route-handler';

const profilePhoto = 'profile-photo';

export const profile: Part = {
  id: null,
  routes: [
    handle(profileRoutes.update, async ({ ctx, caller, body }) => {
      const photo = body.photoKey ? await prepareImage(ctx, caller, body.photoKey) : undefined;
      return transact(ctx, async (ctx) => {
        if (Object.keys(body).length > 0)
          await ctx.db.updateTable('users').set(body).where('id', '=', caller.id).execute();
        if (photo) await attachMedia(ctx, photo, profilePhoto, caller.id);
        if (body.photoKey !== undefined) {
          await detachMedia(ctx, profilePhoto, [caller.id], photo ? [photo.key] : []);
          announceToCompany(ctx, caller.companyId, 'people');
        }
        // Makes the person's own devices fetch `/me` again.
        emitTo(ctx, [caller.id], moduleEvents.changed, { modules: caller.modules });
        return getUser(ctx, caller.companyId, caller.id);
      });
    }),
  ],
  // Every colleague sees a photo, and the company is checked before any rule.
  mediaRules: { [profilePhoto]: async () => true },
};
