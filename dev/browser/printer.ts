import type { Printer } from '@/adapters/types';
import { files } from '@/dev/browser/files';

/** A page cannot write a PDF, so the preview downloads the HTML that the phone would print. */
export const printer: Printer = {
  async sharePdf({ html, name: pdfName }) {
    const name = pdfName.replace(/\.pdf$/, '.html');
    const uri = await files.writeTextFile(name, html);
    await files.shareFile({ uri, name, contentType: 'text/html' });
  },
};
