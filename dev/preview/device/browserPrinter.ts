import type { Printer } from '@/device/printer';

/** Opens the page in a tab of its own with the print dialog, which can also save it as a PDF. */
async function print(html: string): Promise<void> {
  const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
  if (!tab) throw new Error('Allow pop-ups to print');
  tab.addEventListener('load', () => tab.print());
}

export const browserPrinter: Printer = { print, sharePdf: print };
