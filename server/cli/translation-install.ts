import { installModel } from '@server/modules/translation/model/install-model';
import { configOf, dataCommand } from './command';

export const translationInstall = dataCommand('install', 'download the translation model, once').action(
  async (options: { demo?: boolean }) => {
    console.log(
      `\nThe translation model is in ${await installModel(configOf(options))}. A running server uses it at once.`,
    );
  },
);
