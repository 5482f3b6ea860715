const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

type Attributes = Record<string, string | number | undefined>;

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Escapes `attributes` and omits the undefined ones. `innerMarkup` must already be escaped. */
export function formatElement(tagName: string, attributes: Attributes, innerMarkup = ''): string {
  let markup = `<${tagName}`;
  for (const name in attributes) {
    const value = attributes[name];
    if (value === undefined) continue;
    markup += ` ${name}="${typeof value === 'number' ? value : escapeMarkup(value)}"`;
  }
  return `${markup}>${innerMarkup}</${tagName}>`;
}
