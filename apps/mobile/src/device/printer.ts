export interface Printer {
  /** Opens the system's print dialog on a page of HTML. */
  print(html: string): Promise<void>;
  /** Makes a PDF of a page of HTML, and offers it to other apps as `<title>.pdf`. */
  sharePdf(html: string, title: string): Promise<void>;
}
