import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFObject,
  type PDFPageLeaf,
} from '@cantoo/pdf-lib';

import { getEntry, getItems } from './pdfObjects';

/** An XObject that a content stream draws, or a font that it selects. */
const RESOURCE_USE = /\/([^\s/[\]()<>]+)\s+(?:(Do)|[\d.+-]+\s+Tf)\b/g;
const FONT_PARTS = ['DescendantFonts', 'FontDescriptor', 'FontFile', 'FontFile2', 'FontFile3'];
/** Some programs count a line ending or padding in a stream's length. */
const PADDING_BYTES = [0, 10, 13, 32];
const MAX_PADDING_COUNT = 3;
/** A flush and an empty final block. Illustrator can end a complete stream so, with no checksum. */
const BARE_ENDING = [0, 0, 0xff, 0xff, 3, 0];
const ZLIB_HEADER_BYTES = 2;
/** A lost disk or download block reads as zeros. */
const ZERO_BLOCK_LENGTH = 512;
/** Image codes that have no checksum, and never produce a block of zeros. JPEG can. */
const DENSE_FILTERS = ['/JPXDecode', '/JBIG2Decode', '/CCITTFaxDecode'];

/** Zeros at the end of `bytes` are padding, and do not count. */
function hasZeroBlock(bytes: Uint8Array): boolean {
  let runLength = 0;
  for (let index = 0; index < bytes.length; index++) {
    if (bytes[index] === 0) runLength++;
    else if (runLength >= ZERO_BLOCK_LENGTH) return true;
    else runLength = 0;
  }
  return false;
}

const toList = (object: PDFObject | undefined): (PDFObject | undefined)[] =>
  object instanceof PDFArray ? getItems(object) : [object];

const getFilters = ({ dict }: PDFRawStream): string => toList(getEntry(dict, 'Filter')).join();

/** Rejects if the data is invalid or its checksum differs. pdf.js reports neither. */
async function inflateStream(
  bytes: Uint8Array,
  onChunk?: (chunk: Uint8Array) => void,
): Promise<void> {
  const hasChecksum = bytes.subarray(-BARE_ENDING.length).join() !== BARE_ENDING.join();
  const input = new Blob([
    bytes.subarray(hasChecksum ? 0 : ZLIB_HEADER_BYTES) as BlobPart,
  ]).stream();
  const inflater = new DecompressionStream(hasChecksum ? 'deflate' : 'deflate-raw');
  const reader = input.pipeThrough(inflater).getReader();
  for (let read = await reader.read(); !read.done; read = await reader.read())
    onChunk?.(read.value);
}

/** Retries `decode` without each trailing byte that may be padding. */
async function decodeUnpadded<Result>(
  bytes: Uint8Array,
  decode: (bytes: Uint8Array) => Promise<Result>,
): Promise<Result> {
  for (let end = bytes.length; ; end--) {
    try {
      return await decode(bytes.subarray(0, end));
    } catch (error) {
      const isPadded = PADDING_BYTES.includes(bytes[end - 1]);
      if (!isPadded || bytes.length - end === MAX_PADDING_COUNT) throw error;
    }
  }
}

function requireStream(object: PDFObject | undefined): PDFRawStream {
  if (object instanceof PDFRawStream) return object;
  throw new Error('A stream that the page uses is missing');
}

async function checkStream(stream: PDFRawStream): Promise<void> {
  const isDeflated = getFilters(stream).startsWith('/FlateDecode') && stream.contents.length > 0;
  if (isDeflated) await decodeUnpadded(stream.contents, inflateStream);
  else if (DENSE_FILTERS.includes(getFilters(stream)) && hasZeroBlock(stream.contents)) {
    throw new Error('An image block is zeroed');
  }
}

async function readContent(stream: PDFRawStream): Promise<string> {
  const decoder = new TextDecoder('latin1');
  if (stream.contents.length === 0) return '';
  if (getFilters(stream) !== '/FlateDecode') {
    const bytes = decodePDFRawStream(stream).decode();
    const content = decoder.decode(bytes);
    const hasInlineImage = /\sID\s/.test(content);
    if (!hasInlineImage && hasZeroBlock(bytes)) throw new Error('A content block is zeroed');
    return content;
  }
  return decodeUnpadded(stream.contents, async (bytes) => {
    let content = '';
    await inflateStream(bytes, (chunk) => (content += decoder.decode(chunk)));
    return content;
  });
}

async function checkFontPart(part: PDFObject | undefined, depth = 0): Promise<void> {
  if (!(part instanceof PDFDict)) return checkStream(requireStream(part));
  // Each level lies further along `FONT_PARTS`, which also ends a circular reference.
  for (const [index, key] of FONT_PARTS.entries()) {
    if (index < depth || !part.get(PDFName.of(key))) continue;
    for (const child of toList(getEntry(part, key))) await checkFontPart(child, index + 1);
  }
}

/** Checks only the resources that `streams` use, because pages can share one resource dictionary. */
async function checkContent(
  streams: PDFRawStream[],
  resources: PDFObject | undefined,
  visited: Set<PDFObject | undefined>,
): Promise<void> {
  const content = (await Promise.all(streams.map(readContent))).join('\n');
  for (const [, name, isXObject] of content.matchAll(RESOURCE_USE)) {
    const category = getEntry(resources, isXObject ? 'XObject' : 'Font');
    const resource = getEntry(category, name);
    const isDeclared = category instanceof PDFDict && category.has(PDFName.of(name));
    if (!isDeclared || visited.has(resource)) continue;
    visited.add(resource);
    if (!isXObject) {
      await checkFontPart(resource);
      continue;
    }
    const stream = requireStream(resource);
    if (getEntry(stream.dict, 'Subtype') !== PDFName.of('Form')) await checkStream(stream);
    else await checkContent([stream], getEntry(stream.dict, 'Resources') ?? resources, visited);
  }
}

/** False if a drawing, an image or a font that `page` uses is missing or fails its checksum. */
export async function isPageIntact(page: PDFPageLeaf): Promise<boolean> {
  if (!page.get(PDFName.of('Contents'))) return true;
  try {
    const streams = toList(getEntry(page, 'Contents')).map(requireStream);
    const resources = page.Resources();
    if (!resources && page.get(PDFName.of('Resources'))) return false;
    await checkContent(streams, resources, new Set());
    return true;
  } catch {
    return false;
  }
}
