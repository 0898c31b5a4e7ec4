'use dom';

import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { openPdf } from './open-pdf';
import { PdfPages, type PdfPagesProps } from './PdfPages';
import type { ViewerProps } from './viewer-props';

export default function PdfViewer(props: ViewerProps & PdfPagesProps & { password?: string }) {
  const [opened, setOpened] = useState<{ pdf: PDFDocumentProxy; firstRatio: number }>();

  const open = useLatestCallback(() => {
    let isWanted = true;
    const fail = (error?: Error) =>
      isWanted && void props.onFailed(error?.name === 'PasswordException' ? 'needs-password' : 'unreadable');
    const task = openPdf(props, props.password, fail);
    task.promise
      .then(async (pdf) => {
        const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
        setOpened({ pdf, firstRatio: height / width });
      })
      .catch(fail);
    return () => {
      isWanted = false;
      void task.destroy();
    };
  });
  useEffect(() => open(), [open]);

  return opened ? <PdfPages {...props} {...opened} /> : null;
}
