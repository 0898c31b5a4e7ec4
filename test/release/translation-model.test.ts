import { expect, onTestFinished, test } from 'vitest';
import { createModelEngine } from '@server/modules/translation/model/model-engine';

const folder = process.env.TRANSLATION_MODEL_DIR;

test.runIf(folder)(
  'the real model in TRANSLATION_MODEL_DIR translates German into Portuguese',
  async () => {
    const engine = createModelEngine(folder);
    onTestFinished(engine.stop);
    const translated = await engine.translate({
      text: 'Die Sitzung beginnt morgen um 14:30 Uhr.',
      targetLang: 'pt',
      likelyLang: 'de',
    });
    expect(translated).toMatch(/amanhã/i);
    expect(translated).toMatch(/14\D+30/);
  },
  300_000,
);
