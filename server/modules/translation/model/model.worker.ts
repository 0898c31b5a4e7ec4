// A process of its own, so that a slow or crashed model never touches chat.
import { env, pipeline } from '@huggingface/transformers';
import { eld } from 'eld/small';
import type { TranslationRequest } from '../engine';
import { translateBySentence } from './by-sentence';
import { modelLanguages, modelOptions } from './model-facts';

export type ModelAnswer = { text: string } | { failure: string } | 'working';

const maxNewTokens = 400;
const answer = (message: ModelAnswer) => process.send!(message);

env.allowRemoteModels = false;
const loading = pipeline('translation', process.argv[2]!, modelOptions);

async function translate({ text, targetLang, likelyLang }: TranslationRequest): Promise<string> {
  const translator = await loading;
  const detected = eld.detect(text);
  const isSure = detected.isReliable() && modelLanguages.includes(detected.language);
  const sourceLang = isSure ? detected.language : likelyLang;
  if (sourceLang === targetLang) {
    if (isSure) return text;
    // The text may well be foreign, and handing it back would pass for a translation.
    throw new Error('The language of the text is unclear');
  }

  return translateBySentence(text, sourceLang, async (sentence) => {
    const options = { src_lang: sourceLang, tgt_lang: targetLang, max_new_tokens: maxNewTokens };
    const [{ translation_text: translated }] = (await translator(sentence, options)) as [{ translation_text: string }];
    if (!translated || translator.tokenizer.encode(translated).length >= maxNewTokens - 2)
      throw new Error('The model did not finish a sentence');
    answer('working');
    return translated;
  });
}

process.on('message', (request: TranslationRequest) => {
  translate(request).then(
    (text) => answer({ text }),
    (error: Error) => answer({ failure: error.message }),
  );
});
process.on('disconnect', () => process.exit());
