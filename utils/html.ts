/** Markup that `html` has built, and that is therefore inserted without escaping. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | null | undefined | false;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderValue(value: HtmlValue): string {
  if (!value) return '';
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (match) => ENTITIES[match] ?? '');
  return Array.isArray(value) ? value.map(renderValue).join('') : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  };
}
