import { writeFile } from 'node:fs/promises';
import { builtInDesignIds } from '@contract/modules/cards/designs';
import { drawCardPicture, pictureFileOf } from './lib/card-pictures';

for (const design of builtInDesignIds)
  await writeFile(
    pictureFileOf(design),
    await drawCardPicture(design).webp({ quality: 88, smartSubsample: true }).toBuffer(),
  );
