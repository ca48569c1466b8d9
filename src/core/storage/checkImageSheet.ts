import { LENGTH_UNITS } from '@/constants/units';
import type { ImageSheet, ScaleRegion } from '@/types/drawing.types';
import type { Point, Size } from '@/types/geometry.types';
import type { ImageSource } from '@/types/pictures.types';
import type { Scale } from '@/types/scale.types';

import { checkField, checkItems, expectField } from './InvalidFieldError';
import { pixelSizeSchema, rectangleSchema, straighteningSchema } from './recordSchemas';
import {
  BOUNDED_NUMBER,
  expectOneOf,
  expectPositive,
  isNullableString,
  isString,
  isWithin,
  MAX_MAGNITUDE,
} from './valueChecks';

// Opening a plan set checks hundreds of sheets, so yup checks only the fields that few of them have.

const SCALE_METHODS = ['line', 'printed', 'pixel', 'straighten'];
const PICTURE_TYPES = ['png', 'jpeg', 'gif', 'tiff', 'webp', 'heic', 'avif', 'pdf'];
/** Below this, squared lengths can underflow to 0 and make ratios NaN. */
const MIN_METERS_PER_PIXEL = 1e-50;

function checkPoint({ x, y }: Point): void {
  expectField('x', isWithin(x, MAX_MAGNITUDE), BOUNDED_NUMBER);
  expectField('y', isWithin(y, MAX_MAGNITUDE), BOUNDED_NUMBER);
}

function checkSize({ width, height }: Size): void {
  expectPositive('width', width);
  expectPositive('height', height);
}

export function checkScale(scale: Scale | null): void {
  if (scale === null) return;
  const { metersPerPixel, text, rectangle } = scale;
  expectOneOf('method', scale.method, SCALE_METHODS);
  checkField('p1', () => checkPoint(scale.p1));
  checkField('p2', () => checkPoint(scale.p2));
  expectPositive('knownLength', scale.knownLength);
  expectOneOf('unit', scale.unit, LENGTH_UNITS);
  expectPositive('metersPerPixel', metersPerPixel);
  expectField(
    'metersPerPixel',
    metersPerPixel >= MIN_METERS_PER_PIXEL,
    `at least ${MIN_METERS_PER_PIXEL}`,
  );
  expectField('text', text === undefined || isString(text), 'a string');
  if (rectangle !== undefined)
    checkField('rectangle', () => rectangleSchema.validateSync(rectangle));
}

function checkImage(image: ImageSource): void {
  const { pdfPage, pageSize, straightening, pixelSize, displayGain } = image;
  expectField('localUri', isString(image.localUri), 'a string');
  expectPositive('widthPx', image.widthPx);
  expectPositive('heightPx', image.heightPx);
  expectOneOf('mime', image.mime, PICTURE_TYPES);
  expectField(
    'pdfPage',
    pdfPage === null || (Number.isSafeInteger(pdfPage) && pdfPage > 0),
    'a positive integer or null',
  );
  expectField('pdfUri', isNullableString(image.pdfUri), 'a string or null');
  if (pageSize !== null) checkField('pageSize', () => checkSize(pageSize));
  expectPositive('reduction', image.reduction);
  if (straightening !== null) {
    checkField('straightening', () => straighteningSchema.validateSync(straightening));
    checkField('straightening.originalScale', () => checkScale(straightening.originalScale));
  }
  if (pixelSize !== undefined)
    checkField('pixelSize', () => pixelSizeSchema.validateSync(pixelSize));
  if (displayGain !== undefined) expectPositive('displayGain', displayGain);
}

function checkScaleRegion({ id, box, scale }: ScaleRegion): void {
  expectField('id', isString(id), 'a string');
  checkField('box', () => {
    checkPoint({ x: box.minX, y: box.minY });
    checkPoint({ x: box.maxX, y: box.maxY });
  });
  expectField('scale', scale !== null, 'a scale');
  checkField('scale', () => checkScale(scale));
}

export function checkImageSheet(sheet: ImageSheet): void {
  const { scale, scaleRegions, ignoresOtherScales } = sheet;
  checkField('image', () => checkImage(sheet.image));
  checkField('scale', () => checkScale(scale));
  checkItems('scaleRegions', scaleRegions, checkScaleRegion);
  expectField('scaleRegions', scale !== null || scaleRegions.length === 0, 'empty without a scale');
  expectField(
    'ignoresOtherScales',
    typeof (ignoresOtherScales ?? false) === 'boolean',
    'a boolean',
  );
  expectField('fileName', isNullableString(sheet.fileName), 'a string or null');
  expectField('thumbnailUri', isNullableString(sheet.thumbnailUri), 'a string or null');
}
