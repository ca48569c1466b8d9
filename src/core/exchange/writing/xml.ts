import escapeXml from 'escape-html';

type Attributes = Record<string, string | number | undefined>;

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Leaves out the `attributes` that are undefined. */
export function formatStartTag(name: string, attributes?: Attributes): string {
  let text = `<${name}`;
  for (const key in attributes) {
    const value = attributes[key];
    if (value !== undefined) text += ` ${key}="${escapeXml(String(value))}"`;
  }
  return `${text}>`;
}

/** `innerXml` is not escaped. */
export const formatElement = (name: string, innerXml: string, attributes?: Attributes): string =>
  `${formatStartTag(name, attributes)}${innerXml}</${name}>`;

export const formatTextElement = (name: string, text: string, attributes?: Attributes): string =>
  formatElement(name, escapeXml(text), attributes);
