import { ensureString } from 'ensure-string';
import type { IFD } from 'utif2';

import { damagedFile } from '@/core/pictures/PictureFault';
import { findStatedPixelSize, RESOLUTION_UNITS } from '@/core/pictures/statedPixelSize';
import type { Size } from '@/types/geometry.types';
import type { StatedPixelSize } from '@/types/pictures.types';

import { FOCAL_LENGTH_TAG, readDirectories } from './readDirectories';

/** UTIF's keys for the tags of TIFF 6.0. */
export const TAGS = {
  subfileType: 't254',
  width: 't256',
  height: 't257',
  bitsPerSample: 't258',
  compression: 't259',
  photometric: 't262',
  fillOrder: 't266',
  description: 't270',
  stripOffsets: 't273',
  orientation: 't274',
  samplesPerPixel: 't277',
  rowsPerStrip: 't278',
  stripByteCounts: 't279',
  xResolution: 't282',
  yResolution: 't283',
  planarConfiguration: 't284',
  resolutionUnit: 't296',
  predictor: 't317',
  colorMap: 't320',
  tileWidth: 't322',
  tileHeight: 't323',
  tileOffsets: 't324',
  tileByteCounts: 't325',
  extraSamples: 't338',
  sampleFormat: 't339',
  jpegTables: 't347',
  focalLength: `t${FOCAL_LENGTH_TAG}`,
} as const;

export const PHOTOMETRIC = { whiteIsZero: 0, blackIsZero: 1, rgb: 2, palette: 3, cmyk: 5 };
export const SAMPLE_FORMAT = { unsigned: 1, signed: 2, float: 3, complexInteger: 5 };
export const PREDICTOR = { none: 1, horizontal: 2, float: 3 };
/** The schemes that Ambit decodes. */
export const COMPRESSION = {
  none: 1,
  faxRunLength: 2,
  fax3: 3,
  fax4: 4,
  lzw: 5,
  oldJpeg: 6,
  jpeg: 7,
  deflate: 8,
  oldDeflate: 32946,
  packBits: 32773,
};

/** Bits of NewSubfileType that mark a thumbnail and a mask. */
const AUXILIARY_SUBFILE = 0b101;

type TagName = keyof typeof TAGS;

export const getTagValues = (page: IFD, name: TagName): number[] =>
  (page[TAGS[name]] as number[] | undefined) ?? [];

export const getTag = (page: IFD, name: TagName, fallback: number): number =>
  getTagValues(page, name)[0] ?? fallback;

export const isJpeg = (page: IFD): boolean =>
  [COMPRESSION.oldJpeg, COMPRESSION.jpeg].includes(getTag(page, 'compression', 0));

/** Returns the file offsets of the tiles or strips of `page`. */
export const listBlockOffsets = (page: IFD): number[] => [
  ...getTagValues(page, 'tileOffsets'),
  ...getTagValues(page, 'stripOffsets'),
];

/** Returns the size of `page`, rounded up to whole tiles or strips. */
export function getPaddedSize(page: IFD): Size {
  const width = getTag(page, 'width', 0);
  const height = getTag(page, 'height', 0);
  const blockWidth = getTag(page, 'tileWidth', width);
  const stripHeight = Math.min(height, getTag(page, 'rowsPerStrip', height));
  const blockHeight = getTag(page, 'tileHeight', stripHeight);
  if (blockWidth * blockHeight === 0) throw damagedFile();
  return {
    width: Math.ceil(width / blockWidth) * blockWidth,
    height: Math.ceil(height / blockHeight) * blockHeight,
  };
}

export function listTiffPages(buffer: ArrayBuffer): IFD[] {
  const images = readDirectories(buffer).filter(
    (page) => getTag(page, 'width', 0) * getTag(page, 'height', 0) > 0,
  );
  if (images.length === 0) throw damagedFile();
  const pages = images.filter((page) => (getTag(page, 'subfileType', 0) & AUXILIARY_SUBFILE) === 0);
  return pages.length > 0 ? pages : images;
}

/** A pixel's height over its width. It is about 2 in a fax. */
export function getPixelAspect(page: IFD): number {
  const aspect = getTag(page, 'xResolution', NaN) / getTag(page, 'yResolution', NaN);
  return aspect > 0.1 && aspect < 10 ? aspect : 1;
}

/** ImageJ and OME describe a whole stack on its first page. */
export function readTiffPixelSize(page: IFD, firstPage: IFD): StatedPixelSize | undefined {
  const description = Uint8Array.from(getTagValues(firstPage, 'description'));
  return findStatedPixelSize({
    description: ensureString(description).replaceAll('\0', ''),
    pixelsPerUnit: getTag(page, 'xResolution', NaN),
    metresPerUnit: RESOLUTION_UNITS[getTag(page, 'resolutionUnit', 2)],
    isFromCamera: TAGS.focalLength in page,
  });
}
