import type { ExtraLine, Quote, SitePhoto, Tax } from '@/types/quote.types';

export type QuoteEdit = (quote: Quote) => Quote;

export const QUOTE_LIMITS = {
  photos: 24,
  nameLength: 200,
  addressLength: 400,
  notesLength: 10_000,
};

/** Returns null for an empty or zero `percent`. */
export const createTax = (name: string, percent: number | null): Tax | null =>
  percent ? { name: name.trim() || 'Tax', percent } : null;

export const createQuote = (tax: Tax | null): Quote => ({
  client: '',
  reference: '',
  notes: '',
  tax,
  extraLines: [],
  photos: [],
});

/** Inserts `line`, or replaces the one that has its id. */
export const saveExtraLine =
  (line: ExtraLine): QuoteEdit =>
  (quote) => ({
    ...quote,
    extraLines: quote.extraLines.some(({ id }) => id === line.id)
      ? quote.extraLines.map((existing) => (existing.id === line.id ? line : existing))
      : [...quote.extraLines, line],
  });

export const deleteExtraLine =
  (lineId: string): QuoteEdit =>
  (quote) => ({ ...quote, extraLines: quote.extraLines.filter(({ id }) => id !== lineId) });

export const addPhotos =
  (photos: readonly SitePhoto[]): QuoteEdit =>
  (quote) => ({ ...quote, photos: [...quote.photos, ...photos] });

export const setPhotoCaption =
  (localUri: string, caption: string): QuoteEdit =>
  (quote) => ({
    ...quote,
    photos: quote.photos.map((photo) =>
      photo.localUri === localUri ? { ...photo, caption } : photo,
    ),
  });

export const deletePhoto =
  (localUri: string): QuoteEdit =>
  (quote) => ({ ...quote, photos: quote.photos.filter((photo) => photo.localUri !== localUri) });
