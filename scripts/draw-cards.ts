import { writeFile } from 'node:fs/promises';
import { designIds, drawCardPicture, pictureFileOf } from './lib/card-pictures';

for (const design of designIds)
  await writeFile(
    pictureFileOf(design),
    await drawCardPicture(design).webp({ quality: 88, smartSubsample: true }).toBuffer(),
  );
