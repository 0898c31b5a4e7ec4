import { fork } from 'node:child_process';
import { once } from 'node:events';
import { workerFile } from '@server/platform/built-files';
import type { Config } from '@server/platform/config';
import { OperatorError } from '@server/platform/operator-error';
import { modelName, translationSettings } from '../settings';
import { createModelEngine } from './model-engine';
import { modelEnvironment } from './model-facts';

/** The only time that this program fetches anything from outside. Returns the model's folder. */
export async function installModel(config: Config): Promise<string> {
  const { modelFolder, modelHub } = translationSettings(config);
  if (createModelEngine(modelFolder).isInstalled()) return modelFolder;

  console.error(`Downloading ${modelName} (about 640 MB)…`);
  const download = fork(workerFile('download-model'), [modelName, modelFolder, modelHub ?? ''], {
    env: { ...process.env, ...modelEnvironment },
  });
  const [code] = await once(download, 'exit');
  if (code !== 0)
    throw new OperatorError(
      'The model was not installed. Run the command again, or name a copy with TRANSLATION_MODEL_DIR.',
    );
  return modelFolder;
}
