import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';

import { pickedOnPhone } from '@/services/files/phoneFileServices';
import type { PickedFile } from '@/types/files.types';

export const PICKER_FOLDER = 'ImagePicker';

function listPickerFiles(): File[] {
  const folder = new Directory(Paths.cache, PICKER_FOLDER);
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

/**
 * Resolves to the photo that Android's camera took while the app was ended, and deletes the picker's
 * other files. Expo has a pending result only if the activity was destroyed in order. After the
 * process is killed, the camera's output file is all that remains.
 */
export async function recoverPhoto(): Promise<PickedFile | null> {
  const result = await getPendingResultAsync().catch(() => null);
  const pendingUri = result && 'assets' in result ? result.assets?.[0].uri : undefined;
  const files = listPickerFiles().sort(
    (a, b) => (b.modificationTime ?? 0) - (a.modificationTime ?? 0),
  );
  // The camera leaves an empty file if the user cancels.
  const photo = pendingUri ? new File(pendingUri) : files.find(({ size }) => size > 0);
  for (const file of files) if (file.name !== photo?.name) file.delete();
  return photo ? pickedOnPhone(photo.uri, '') : null;
}
