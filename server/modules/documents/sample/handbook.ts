import type { Context } from '@server/core/context';
import { storeUpload } from '@server/core/media/media.service';
import type { SampleCompany } from '@server/core/part';
import { days, timestamp } from '@server/platform/clock';
import { createDocument, updateDocument } from '../documents.service';
import { createFolder, updateFolder } from '../folders.service';
import { confirmReading } from '../reading.service';
import { replaceDocument } from '../versions.service';
import { emergencyPlan, expenseRules, handHygiene, staffHandbook, vehicleCheck, wardRota } from './texts';
import { writePdf, writeWord } from './write-files';

export async function addHandbook(ctx: Context, { people, groupIds }: SampleCompany): Promise<void> {
  const { admin } = people;
  const inDays = (count: number) => timestamp(ctx.clock, days(count)).slice(0, 10);
  const upload = async (name: string, bytes: Buffer) =>
    (await storeUpload(ctx, admin, { name, bytes, claimedType: '' })).key;
  const add = async (folderPath: string, name: string, bytes: Buffer) =>
    createDocument(ctx, admin, {
      folderPath,
      name,
      mediaKey: await upload(name, bytes),
      targetGroupIds: [],
      keepBoth: false,
    });

  const plan = await add('/', 'Emergency plan.pdf', await writePdf('Emergency plan', emergencyPlan));
  await updateDocument(ctx, admin, plan.id, { alwaysOnDevice: true });

  await add('/Handbook', 'Staff handbook.pdf', await writePdf('Sonnhalde Care staff handbook', staffHandbook));
  const expenses = await add('/Handbook', 'Expense rules.docx', await writeWord(expenseRules));
  await updateDocument(ctx, admin, expenses.id, { validUntil: inDays(180) });

  const hygiene = await add('/Safety', 'Hand hygiene.pdf', await writePdf('Safety instruction', handHygiene(20)));
  await replaceDocument(ctx, admin, hygiene.id, {
    mediaKey: await upload(hygiene.name, await writePdf('Safety instruction', handHygiene(30))),
    note: 'Rub for 30 seconds, not 20',
    askAgain: false,
  });
  await updateDocument(ctx, admin, hygiene.id, { requiresReading: true, dueOn: inDays(14) });
  for (const reader of [people.marc, people.fatlinda, people.priya]) await confirmReading(ctx, reader, hygiene.id, 2);

  const rotas = await createFolder(ctx, admin, { name: 'Rotas', targetGroupIds: [groupIds.care] });
  await updateFolder(ctx, admin, rotas.id, { editorIds: [people.marc.id] });
  await add(rotas.path, 'Ward 2.txt', Buffer.from(wardRota));

  const vehicles = await createFolder(ctx, admin, { name: 'Vehicles', targetGroupIds: [groupIds.logistics] });
  await add(vehicles.path, 'Vehicle check.txt', Buffer.from(vehicleCheck));
}
