import { refuseForRoom } from '@/core/pictures/PictureFault';
import type { Size } from '@/types/geometry.types';
import type { StoredPicture } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

/** Puts a picture in the file store under a new name, from its bytes or from a file. */
export async function storePicture(
  { files, device }: Pick<BaseServices, 'files' | 'device'>,
  format: 'jpeg' | 'png',
  picture: Size & ({ bytes: Uint8Array } | { uri: string }),
): Promise<StoredPicture> {
  const localUri = `${device.newId()}.${format}`;
  const storing =
    'bytes' in picture ? files.write(localUri, picture.bytes) : files.adopt(localUri, picture.uri);
  await storing.catch(refuseForRoom);
  return { localUri, widthPx: picture.width, heightPx: picture.height };
}
