import { wrapText } from '../markup/marks';

/** As `wrapText`, but keeps the line breaks of `text`. Empty text gives no line. */
export const wrapParagraphs = (text: string, size: number, width: number): string[] =>
  text === '' ? [] : text.split(/\r?\n/).flatMap((paragraph) => wrapText(paragraph, size, width));
