import { randomBytes } from 'node:crypto';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { groupRoutes } from '@contract/core/groups';
import { searchRoutes } from '@contract/core/search';
import { documentRoutes } from '@contract/modules/documents/documents';
import { folderRoutes } from '@contract/modules/documents/folders';

/** Uploads `content` and stores it at a path such as `/Safety/Fire.txt`. */
export async function addDocument(person, path, content = 'text', more = {}) {
  const name = path.slice(path.lastIndexOf('/') + 1);
  const mediaKey = await person.upload(content, name);
  return person.call(documentRoutes.create, {
    body: { folderPath: path.slice(0, -name.length), name, mediaKey, targetGroupIds: [], ...more },
  });
}

export const replaceDocument = async (person, { id, name }, content, more = {}) =>
  person.call(documentRoutes.replace, {
    params: { id },
    body: { mediaKey: await person.upload(content, name), ...more },
  });

export const changeDocument = (person, { id }, body) => person.call(documentRoutes.update, { params: { id }, body });
export const addFolder = (person, name, more = {}) => person.call(folderRoutes.create, { body: { name, ...more } });
export const changeFolder = (person, { id }, body) => person.call(folderRoutes.update, { params: { id }, body });

export const addGroup = (admin, name, ...members) =>
  admin.call(groupRoutes.create, { body: { name, memberIds: members.map(({ id }) => id) } });

export const namesIn = async (person, folderPath, query = {}) =>
  (await person.call(documentRoutes.list, { query: { folderPath, ...query } })).items.map(({ name }) => name);

export const findDocuments = async (person, q) =>
  (await person.call(searchRoutes.search, { query: { q, module: 'documents', limit: 200 } })).items;

/** Pages that each hold a picture of noise, which does not compress: 300 of them come to nearly 10 MB. */
export async function illustratedPdf(pageCount, textOf) {
  const pdf = await PDFDocument.create();
  const raw = { width: 256, height: 204, channels: 1 };
  for (let number = 1; number <= pageCount; number++) {
    const jpeg = await sharp(randomBytes(raw.width * raw.height), { raw })
      .jpeg({ quality: 85 })
      .toBuffer();
    const page = pdf.addPage([595, 842]);
    page.drawImage(await pdf.embedJpg(new Uint8Array(jpeg)), { x: 50, y: 300, width: 495, height: 360 });
    if (textOf) page.drawText(textOf(number), { x: 50, y: 760, size: 22 });
  }
  return Buffer.from(await pdf.save());
}

/** One page as office scanners save it: a black block in fax (CCITT group 4) coding, and no text. */
export async function scannedPdf() {
  const [width, height] = [1240, 1754];
  const tiff = await sharp({ create: { width: width - 400, height: height - 400, channels: 3, background: 'black' } })
    .extend({ top: 200, bottom: 200, left: 200, right: 200, background: 'white' })
    .toColourspace('b-w')
    .tiff({ compression: 'ccittfax4', bitdepth: 1, miniswhite: true, tileHeight: 1760 })
    .toBuffer();
  // The one strip lies between the header and the directory.
  const strip = tiff.subarray(8, tiff.readUInt32LE(4));

  const pdf = await PDFDocument.create();
  const image = pdf.context.stream(strip, {
    ...{ Type: 'XObject', Subtype: 'Image', Width: width, Height: height, ColorSpace: 'DeviceGray' },
    ...{ BitsPerComponent: 1, Filter: 'CCITTFaxDecode', DecodeParms: { K: -1, Columns: width, Rows: height } },
  });
  const page = pdf.addPage([595, 842]);
  const name = page.node.newXObject('Scan', pdf.context.register(image));
  page.node.addContentStream(pdf.context.register(pdf.context.stream(`595 0 0 842 0 0 cm ${name} Do`)));
  return Buffer.from(await pdf.save());
}
