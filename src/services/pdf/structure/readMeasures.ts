import { PDFHexString, PDFNumber, PDFString, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { tidyTyping } from '@/core/parsing/numeral';
import { unitNamed } from '@/core/parsing/unitNames';
import { metresPer } from '@/core/units/convert';
import type { LengthUnit } from '@/types/units.types';

import { getEntry, getItems } from './pdfObjects';

export interface ViewportMeasure {
  /** `[x1, y1, x2, y2]` in the page's user space. */
  rectangle: number[];
  /** The real length of one user space unit. */
  metresPerUnit: number;
  unit: LengthUnit;
}

const readNumber = (object: PDFObject | undefined): number =>
  object instanceof PDFNumber ? object.asNumber() : NaN;

/** The first number format of an axis converts user space units to its unit `U` by the factor `C`. */
function readAxis(formats: PDFObject | undefined): Omit<ViewportMeasure, 'rectangle'> | null {
  const [format] = getItems(formats);
  const label = getEntry(format, 'U');
  const isText = label instanceof PDFString || label instanceof PDFHexString;
  const unit = isText ? unitNamed(tidyTyping(label.decodeText())) : undefined;
  const factor = readNumber(getEntry(format, 'C'));
  return unit && factor > 0 ? { unit, metresPerUnit: factor * metresPer(unit) } : null;
}

/** The rectilinear measures in a page's `/VP` that name a unit and scale both axes alike. */
export const readMeasures = (page: PDFDict): ViewportMeasure[] =>
  getItems(getEntry(page, 'VP')).flatMap((viewport) => {
    const measure = getEntry(viewport, 'Measure');
    const x = readAxis(getEntry(measure, 'X'));
    const y = readAxis(getEntry(measure, 'Y') ?? getEntry(measure, 'X'));
    const rectangle = getItems(getEntry(viewport, 'BBox')).map(readNumber);
    const isUniform = x && y && Math.abs(x.metresPerUnit / y.metresPerUnit - 1) < 0.001;
    const hasBox = rectangle.length === 4 && rectangle.every(Number.isFinite);
    return isUniform && hasBox ? [{ ...x, rectangle }] : [];
  });
