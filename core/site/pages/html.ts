import escape from 'lodash/escape';

/** Markup that `html` produced. A plain string is always text, and is escaped. */
class Html {
  constructor(readonly markup: string) {}
}

export type { Html };

export type Content = Html | string | number | false | undefined | readonly Content[];

const compactTemplates = new WeakMap<TemplateStringsArray, string[]>();

function removeIndentation(template: TemplateStringsArray): string[] {
  let parts = compactTemplates.get(template);
  if (!parts) {
    parts = template.map((part) => part.replace(/\n\s*/g, ' '));
    compactTemplates.set(template, parts);
  }
  return parts;
}

function serializeContent(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (content === undefined || content === false) return '';
  if (typeof content !== 'object') return escape(String(content));
  // Unlike `join`, concatenation does not copy nested markup once for each level.
  let markup = '';
  for (const item of content) markup += serializeContent(item);
  return markup;
}

/** A template tag that escapes every value. Attribute values must be quoted. */
export function html(template: TemplateStringsArray, ...values: Content[]): Html {
  const parts = removeIndentation(template);
  let markup = parts[0];
  for (let index = 0; index < values.length; index++)
    markup += serializeContent(values[index]) + parts[index + 1];
  return new Html(markup);
}

/** Returns a function that renders each `key` object once, for markup that many pages share. */
export function memoizeHtml<Key extends object>(render: (key: Key) => Html): (key: Key) => Html {
  const cache = new WeakMap<Key, Html>();
  return (key) => {
    let result = cache.get(key);
    if (!result) {
      // Trimming also makes the engine join the concatenated pieces once, instead of for each page.
      result = new Html(render(key).markup.trim());
      cache.set(key, result);
    }
    return result;
  };
}
