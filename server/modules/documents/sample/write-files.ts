/** A heading and its paragraphs. In a PDF each chapter is one page. */
export type Chapter = [heading: string, ...paragraphs: string[]];

const a4: [number, number] = [595, 842];
const margin = 56;

// The writers load on use, since only the demo needs them.
export async function writePdf(title: string, chapters: Chapter[]): Promise<Buffer> {
  const { PDFDocument, StandardFonts, layoutMultilineText, rgb, TextAlignment } = await import('pdf-lib');
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  const [width, height] = a4;
  const bounds = { x: margin, y: 0, width: width - 2 * margin, height };

  for (const [index, [heading, ...paragraphs]] of chapters.entries()) {
    const page = pdf.addPage(a4);
    page.drawRectangle({ x: 0, y: height - 64, width, height: 64, color: rgb(0.09, 0.35, 0.4) });
    page.drawText(title, { x: margin, y: height - 38, font: bold, size: 14, color: rgb(1, 1, 1) });
    page.drawText(heading, { x: margin, y: height - 130, font: bold, size: 28, color: rgb(0.09, 0.35, 0.4) });
    let y = height - 175;
    for (const paragraph of paragraphs) {
      const { lines } = layoutMultilineText(paragraph, { font, fontSize: 16, bounds, alignment: TextAlignment.Left });
      page.drawText(lines.map(({ text }) => text).join('\n'), { x: margin, y, font, size: 16, lineHeight: 24 });
      y -= lines.length * 24 + 16;
    }
    page.drawText(`${index + 1} / ${chapters.length}`, { x: margin, y: 40, font, size: 11, color: rgb(0.4, 0.4, 0.4) });
  }
  return Buffer.from(await pdf.save());
}

const openXml = 'http://schemas.openxmlformats.org';

export async function writeWord(chapters: Chapter[]): Promise<Buffer> {
  const { default: JSZip } = await import('jszip');
  const paragraph = (text: string, style = 'Normal') =>
    `<w:p><w:pPr><w:pStyle w:val="${style}"/></w:pPr><w:r><w:t>${text.replace(/[<&]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</w:t></w:r></w:p>`;
  const body = chapters.flatMap(([heading, ...rest]) => [
    paragraph(heading, 'Heading1'),
    ...rest.map((text) => paragraph(text)),
  ]);
  return new JSZip()
    .file(
      '[Content_Types].xml',
      `<Types xmlns="${openXml}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`,
    )
    .file(
      '_rels/.rels',
      `<Relationships xmlns="${openXml}/package/2006/relationships"><Relationship Id="r1" Type="${openXml}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/></Relationships>`,
    )
    .file(
      'word/document.xml',
      `<w:document xmlns:w="${openXml}/wordprocessingml/2006/main"><w:body>${body.join('')}</w:body></w:document>`,
    )
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}
