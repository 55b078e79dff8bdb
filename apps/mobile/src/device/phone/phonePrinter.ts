import { safeFileName } from '@roomtone/core';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../printer';
import { shareCopy } from './phoneFiles';

/** In points, for iOS. Android takes its margins from the page's `@page` rule. */
const margins = { top: 36, right: 36, bottom: 36, left: 36 };

/** How iOS reports that the person closed the print dialog. */
const isCancelled = (error: unknown) => (error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE';

export const phonePrinter: Printer = {
  async print(html) {
    await printAsync({ html, margins }).catch((error: unknown) => {
      if (!isCancelled(error)) throw error;
    });
  },
  async sharePdf(html, title) {
    const pdf = new File((await printToFileAsync({ html, margins })).uri);
    await shareCopy(pdf, { fileName: `${safeFileName(title)}.pdf`, mimeType: 'application/pdf' });
    pdf.delete();
  },
};
