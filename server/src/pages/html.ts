import escapeHtml from 'escape-html';

export interface Markup {
  source: string;
}

type Part = Markup | string | undefined;

const sourceOf = (part: Part = ''): string =>
  typeof part === 'string' ? escapeHtml(part) : part.source;

/** Every string that goes in is escaped, so only this tag can make markup. */
export const html = (raw: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: String.raw({ raw }, ...parts.map(sourceOf)),
});
