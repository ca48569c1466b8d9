import type { PickedFile } from '@/types/files.types';
import type { ImageSource, PictureOrigin } from '@/types/pictures.types';
import type { Services } from '@/types/services.types';

import { identifyFile } from './identifyFile';
import { damagedFile } from './PictureFault';
import { reductionOf } from './workingSize';

export async function importFile(
  file: PickedFile,
  origin: PictureOrigin,
  services: Services,
): Promise<ImageSource> {
  try {
    const header = await identifyFile(file, origin);
    if (header.mime === 'pdf') throw damagedFile();
    return {
      ...(await services.makeWorkingCopy(file.uri, header)),
      mime: header.mime,
      pdfPage: null,
      pdfUri: null,
      pageSize: null,
      reduction: reductionOf(header),
      straightening: null,
    };
  } finally {
    file.discard();
  }
}
