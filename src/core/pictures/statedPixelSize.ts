import { tidyTyping } from '@/core/parsing/numeral';
import { unitNamed } from '@/core/parsing/unitNames';
import { describeRangeError } from '@/core/scale/scaleFromLine';
import { metresPer } from '@/core/units/convert';
import type { StatedPixelSize } from '@/types/pictures.types';

/** Programs and screens write 72 or 96 dpi, or a multiple, and plotting libraries write 100. */
const DEFAULT_DPIS = [168, 192, 216, 288];
const MIN_SCANNER_DPI = 150;
/** Above this, a resolution that is no round number comes from a microscope. */
const MAX_COMMON_DPI = 1200;
/** What microscope software writes when it has no calibration. */
const DEFAULT_OME_SIZE = 1e-6;
const ANGSTROM_METRES = 1e-10;

/** Metres by the value of the TIFF and EXIF tag ResolutionUnit. */
export const RESOLUTION_UNITS: Record<number, number | undefined> = { 2: 0.0254, 3: 0.01 };

export interface ResolutionMetadata {
  /** A TIFF's ImageDescription, where ImageJ and OME keep their calibration. */
  description?: string;
  pixelsPerUnit?: number;
  metresPerUnit?: number;
  /** A camera writes a print resolution, which says nothing about the subject. */
  isFromCamera: boolean;
}

function getUnitLength(name: string): number {
  const tidied = tidyTyping(name.replace(/\\u00B5|&#181;|&#xB5;/i, 'µ'));
  if (/^(å|\\u00c5|angstroms?)$/.test(tidied)) return ANGSTROM_METRES;
  const unit = unitNamed(tidied);
  return unit ? metresPer(unit) : NaN;
}

/** NaN unless all images of the file have square pixels of one size. */
function readOmeSize(xml: string): number {
  const sizes = [...xml.matchAll(/<(?:\w+:)?Pixels\s[^<>]*/g)].flatMap(([element]) =>
    ['X', 'Y'].map((axis) => {
      const [value, unit = 'µm'] = ['', 'Unit'].map(
        (suffix) => new RegExp(`PhysicalSize${axis}${suffix}=["']([^"']*)`).exec(element)?.[1],
      );
      return Number(value) * getUnitLength(unit);
    }),
  );
  const isUniform = sizes.every((size) => Math.abs(size / sizes[0] - 1) < 0.001);
  return isUniform && sizes[0] !== DEFAULT_OME_SIZE ? sizes[0] : NaN;
}

function toResolution(metres: number): StatedPixelSize | undefined {
  const dpi = Math.round(metresPer('in') / metres);
  if (!Number.isFinite(dpi) || dpi < MIN_SCANNER_DPI || DEFAULT_DPIS.includes(dpi))
    return undefined;
  return { metres, kind: dpi > MAX_COMMON_DPI && dpi % 400 !== 0 ? 'calibration' : 'resolution' };
}

const toCalibration = (metres: number): StatedPixelSize | undefined =>
  describeRangeError(metres) === null ? { metres, kind: 'calibration' } : undefined;

/** The real size of a pixel, unless the metadata holds only a default. */
export function findStatedPixelSize(metadata: ResolutionMetadata): StatedPixelSize | undefined {
  const { description = '', pixelsPerUnit = NaN, metresPerUnit = NaN, isFromCamera } = metadata;
  if (description.includes('PhysicalSizeX=')) return toCalibration(readOmeSize(description));

  const imageJUnit = description.startsWith('ImageJ=') && /^unit=(.+)$/m.exec(description)?.[1];
  if (imageJUnit) {
    // Micro-Manager writes "unit=um" beside a resolution in pixels per centimetre.
    const unitLength =
      metresPerUnit === metresPer('cm') ? metresPerUnit : getUnitLength(imageJUnit);
    // ImageJ takes inches from the resolution of the file that it opened, which may be a default.
    const convert = unitLength === metresPer('in') ? toResolution : toCalibration;
    return convert(unitLength / pixelsPerUnit);
  }
  const size = toResolution(metresPerUnit / pixelsPerUnit);
  return isFromCamera && size?.kind === 'resolution' ? undefined : size;
}
