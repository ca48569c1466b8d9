import { DOMImplementation, XMLSerializer, type Element } from '@xmldom/xmldom';

export interface Tag {
  name: string;
  attributes: Record<string, string | number | undefined>;
  content: string | readonly Tag[];
}

export const tag = (
  name: string,
  content: Tag['content'],
  attributes: Tag['attributes'] = {},
): Tag => ({ name, attributes, content });

export function writeXml(namespace: string, root: Tag): string {
  const document = new DOMImplementation().createDocument(null, '');
  function build({ name, attributes, content }: Tag): Element {
    const element = document.createElementNS(namespace, name);
    for (const [key, value] of Object.entries(attributes)) {
      if (value !== undefined) element.setAttribute(key, String(value));
    }
    if (typeof content === 'string') element.textContent = content;
    else for (const child of content) element.appendChild(build(child));
    return element;
  }
  const xml = new XMLSerializer().serializeToString(build(root));
  return `<?xml version="1.0" encoding="UTF-8"?>\n${xml}\n`;
}
