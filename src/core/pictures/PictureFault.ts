import { LIMITS } from '@/constants/limits';

const TITLES = {
  unusable: "This file can't be used",
  unopened: "Couldn't open file",
  denied: 'Permission needed',
  tooManySheets: 'Too many sheets',
  onePage: 'This PDF has only one page',
} as const;

/** Why a picture was not imported. The message names the cause and is fit to show. */
export class PictureFault extends Error {
  readonly kind: keyof typeof TITLES;
  readonly title: string;

  constructor(kind: keyof typeof TITLES, message: string) {
    super(message);
    this.name = `PictureFault.${kind}`;
    this.kind = kind;
    this.title = TITLES[kind];
  }
}

export const damagedFile = (): PictureFault =>
  new PictureFault('unopened', 'It may be damaged or incomplete. Try another copy of it.');

export const createOfflineFault = (): PictureFault =>
  new PictureFault('unopened', 'The PDF reader did not load. Check your connection.');

export function faultOf(error: unknown): PictureFault {
  if (error instanceof PictureFault) return error;
  if (!(error instanceof Error)) return damagedFile();
  // Only an error's name and message cross from a worker or a web view.
  const kinds = Object.keys(TITLES) as PictureFault['kind'][];
  const kind = kinds.find((candidate) => error.name === `PictureFault.${candidate}`);
  return kind ? new PictureFault(kind, error.message) : damagedFile();
}

export function checkSheetCount(sheetCount: number): void {
  if (sheetCount <= LIMITS.sheets) return;
  throw new PictureFault('tooManySheets', `A project holds up to ${LIMITS.sheets}. Choose fewer.`);
}

/** For a write to the file store that failed. */
export function refuseForRoom(): never {
  throw new PictureFault('unopened', 'Ambit could not store a copy. Free some space and retry.');
}

/** For a picker that failed. Each system words a refusal differently, but all name a permission. */
export function refuseForAccess(error: unknown): never {
  if (error instanceof PictureFault) throw error;
  throw /permission/i.test(String(error))
    ? new PictureFault('denied', 'Ambit needs access to the photo or file to measure on it.')
    : new PictureFault('unopened', 'The device did not hand it over. Try again.');
}

/** Goes by pdf.js's name for the error, since its class does not cross from a web view. */
export const needsPassword = (error: unknown): boolean =>
  error instanceof Error && error.name === 'PasswordException';
