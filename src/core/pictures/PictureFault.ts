const TITLES = {
  unusable: "This file can't be used",
  corrupt: "Couldn't open file",
  denied: 'Permission needed',
} as const;

/** Why a picture was not imported. The message names the cause and is fit to show. */
export class PictureFault extends Error {
  readonly kind: keyof typeof TITLES;
  readonly title: string;

  constructor(kind: keyof typeof TITLES, message: string) {
    super(message);
    this.kind = kind;
    this.title = TITLES[kind];
  }
}

export const damagedFile = (): PictureFault =>
  new PictureFault('corrupt', 'It may be damaged or incomplete. Try another copy of it.');

export const faultOf = (error: unknown): PictureFault =>
  error instanceof PictureFault ? error : damagedFile();
