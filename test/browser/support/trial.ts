import type { Person, Upload, XY } from './Person';
import { pngUpload } from './pictures';

/** The width and the height of the picture that `startTrial` opens. */
export const TRIAL_PX = 500;

export async function openPicture(person: Person, file: Upload): Promise<void> {
  await person.press(/^(Start trial|New project)$/);
  await person.pick('Image', file);
  await person.page.getByTestId('backdrop').waitFor();
}

export async function setScale(
  person: Person,
  widthPx: number,
  from: XY,
  to: XY,
  length: string,
): Promise<void> {
  await person.dragPicture(widthPx, from, to);
  await person.type('Length', length);
  await person.press('Done');
  await person.button('Undo').waitFor();
}

/** From Welcome or Projects to the Canvas of a blank, square picture on which 100 px are 1 m. */
export async function startTrial(person: Person, sidePx = TRIAL_PX): Promise<void> {
  await openPicture(person, await pngUpload(sidePx, sidePx));
  await setScale(person, sidePx, [0, sidePx / 2], [sidePx, sidePx / 2], `${sidePx / 100} m`);
}
