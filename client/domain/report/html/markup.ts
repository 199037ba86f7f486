/** HTML source, which `renderMarkup` inserts without escaping. */
export interface Markup {
  source: string;
}

type MarkupValue = Markup | string | number | null | undefined | false | MarkupValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function serializeValue(value: MarkupValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]!);
}

/** Template tag that escapes every interpolated string, and omits null, undefined and false. */
export function renderMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}
