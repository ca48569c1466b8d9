import { decode, type IFD } from 'utif2';

import { damagedFile } from '@/core/pictures/PictureFault';
import { findStatedPixelSize, RESOLUTION_UNITS } from '@/core/pictures/statedPixelSize';
import type { StatedPixelSize } from '@/types/pictures.types';

import { checkDirectories } from './checkDirectories';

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
  stripByteCounts: 't279',
  xResolution: 't282',
  yResolution: 't283',
  planarConfiguration: 't284',
  resolutionUnit: 't296',
  predictor: 't317',
  colorMap: 't320',
  tileOffsets: 't324',
  tileByteCounts: 't325',
  extraSamples: 't338',
  sampleFormat: 't339',
} as const;

const EXIF_FOCAL_LENGTH = 't37386';
/** Bits of NewSubfileType that mark a thumbnail and a mask. */
const AUXILIARY_SUBFILE = 0b101;

type TagName = keyof typeof TAGS;

export const getTagValues = <Value = number>(page: IFD, name: TagName): Value[] =>
  (page[TAGS[name]] as Value[] | undefined) ?? [];

export const getTag = (page: IFD, name: TagName, fallback: number): number =>
  getTagValues(page, name)[0] ?? fallback;

function getRational(page: IFD, name: TagName): number {
  const [rational] = getTagValues<number[]>(page, name);
  return rational ? rational[0] / rational[1] : NaN;
}

export function listTiffPages(buffer: ArrayBuffer): IFD[] {
  checkDirectories(buffer);
  const images = decode(buffer).filter(
    (page) => getTag(page, 'width', 0) * getTag(page, 'height', 0) > 0,
  );
  if (images.length === 0) throw damagedFile();
  const pages = images.filter((page) => (getTag(page, 'subfileType', 0) & AUXILIARY_SUBFILE) === 0);
  return pages.length > 0 ? pages : images;
}

/** A pixel's height over its width. It is about 2 in a fax. */
export function getPixelAspect(page: IFD): number {
  const aspect = getRational(page, 'xResolution') / getRational(page, 'yResolution');
  return aspect > 0.1 && aspect < 10 ? aspect : 1;
}

/** ImageJ and OME describe a whole stack on its first page. */
export function readTiffPixelSize(page: IFD, firstPage: IFD): StatedPixelSize | undefined {
  const [description = ''] = getTagValues<string>(firstPage, 'description');
  return findStatedPixelSize({
    // UTIF reads one character a byte, and OME-XML is UTF-8.
    description: String(description)
      .replace(/\xC2\xB5|\xCE\xBC/g, 'µ')
      .replace(/\xC3\x85/g, 'Å'),
    pixelsPerUnit: getRational(page, 'xResolution'),
    metresPerUnit: RESOLUTION_UNITS[getTag(page, 'resolutionUnit', 2)],
    isFromCamera: EXIF_FOCAL_LENGTH in Object(page.exifIFD),
  });
}
