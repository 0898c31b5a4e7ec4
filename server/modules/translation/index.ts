import { translationRoutes } from '@contract/modules/translation/routes';
import type { ServerModule } from '@server/core/part';
import { handle } from '@server/core/route-handler';
import { minutes } from '@server/platform/clock';
import { chooseEngine, forgetOldTranslations, listLanguages, translate } from './translation.service';

export const translation: ServerModule = {
  id: 'translation',
  routes: [
    handle(translationRoutes.translate, ({ ctx, caller, body }) => translate(ctx, caller, body)),
    handle(translationRoutes.languages, ({ ctx }) => listLanguages(ctx)),
  ],
  chores: [{ name: 'forget-translations', everyMs: minutes(60), run: forgetOldTranslations }],

  async missingSetup(ctx) {
    if (ctx.instance(chooseEngine).isInstalled()) return null;
    const command = `translation install${ctx.config.demo ? ' --demo' : ''}`;
    return {
      code: 'no-model',
      message: `Translation has no model yet. Get it with the command "${command}", or set LIBRETRANSLATE_URL.`,
    };
  },

  stop: async (ctx) => ctx.instance(chooseEngine).stop?.(),
};
