/** Markup that is already escaped. */
export interface Html {
  source: string;
}

type HtmlValue = Html | string | number | false | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { source: strings.map((text, index) => text + serializeValue(values[index])).join('') };
}
