/** What `markup` has built, and so needs no more escaping. */
export class Html {
  constructor(readonly markup: string) {}
}

type Content = Html | string | number | false | null | undefined | Content[];

function toMarkup(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(toMarkup).join('');
  const text = content === false ? '' : String(content ?? '');
  return text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template whose values stay text, unless they are `Html` themselves. */
export const markup = (tags: TemplateStringsArray, ...contents: Content[]) =>
  new Html(tags.map((tag, index) => tag + toMarkup(contents[index])).join(''));
