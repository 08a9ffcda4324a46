import { removeSoftHyphens } from '@/lib/i18n/softHyphens';

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that `html` has built, and that is therefore not escaped again. */
export interface Html {
  readonly markup: string;
}

/** `false` and `null` render nothing, so that a condition can guard a fragment. */
export type HtmlContent = Html | string | number | false | null | HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content === null || content === false) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(serializeContent).join('');
  }
  if (typeof content === 'object') {
    return content.markup;
  }
  return removeSoftHyphens(String(content)).replace(
    /[&<>"']/g,
    (character) => ENTITIES[character] ?? character,
  );
}

/** A template tag that escapes every interpolated string. All markup of the report is built with it. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  const parts = literals.map((literal, index) => literal + serializeContent(values[index] ?? null));
  return { markup: parts.join('') };
}

/** Returns `text` as a CSS string. A style element decodes CSS escapes, but no HTML entities. */
export function quoteCssString(text: string): Html {
  const escapedText = text.replace(
    /[&<>"'\\\n\r\f]/g,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return html`"${escapedText}"`;
}
