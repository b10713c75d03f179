import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Create it with the `html` tag. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | Html[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated value that is not itself `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}
