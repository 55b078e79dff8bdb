import { safeFileName } from '@roomtone/core';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../printer';
import { shareCopy } from './phoneFiles';

export const phonePrinter: Printer = {
  print: (html) => printAsync({ html }),
  async sharePdf(html, title) {
    const { uri } = await printToFileAsync({ html });
    await shareCopy(new File(uri), { fileName: `${safeFileName(title)}.pdf`, mimeType: 'application/pdf' });
  },
};
