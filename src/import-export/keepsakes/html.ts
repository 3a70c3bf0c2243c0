import escapeHtml from 'escape-html';

/** Markup that is safe to insert as it is. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every value but `Html`, so that users' text stays text. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.reduce(
      (markup, literal, index) => markup + renderValue(values[index - 1]) + literal,
    ),
  };
}
