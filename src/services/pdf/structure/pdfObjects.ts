import { PDFArray, PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';

/** The value of `key`, with a reference resolved, or undefined if `parent` is no dictionary. */
export const getEntry = (parent: PDFObject | undefined, key: string): PDFObject | undefined =>
  parent instanceof PDFDict ? parent.lookup(PDFName.of(key)) : undefined;

/** An array's resolved items. An item is undefined if its object is missing from the file. */
export const getItems = (array: PDFObject | undefined): (PDFObject | undefined)[] =>
  array instanceof PDFArray ? array.asArray().map((_, index) => array.lookup(index)) : [];
