/** HTML that is safe to insert as it is. */
export interface Markup {
  html: string;
}

type MarkupValue = string | number | undefined | Markup | readonly Markup[];

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;')
    .replaceAll("'", '&#39;');
}

function convertToHtml(value: MarkupValue): string {
  if (value === undefined) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'html' in value ? value.html : value.map(convertToHtml).join('');
}

/** A template tag that escapes every string and number, so that users' text cannot become HTML. */
export function buildMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + convertToHtml(values[index])).join('') };
}
