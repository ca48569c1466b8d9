import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { waitForDismissal } from '@/services/device/waitForDismissal';
import type { FileServices, PickedFile, SendFile } from '@/types/files.types';

import { createFileSource, writeFileBytes } from './phoneFileBytes';
import { createPhoneFileStore, freshCacheFolder } from './phoneFileStore';

export function pickedOnPhone(uri: string, name: string): PickedFile {
  const file = new File(uri);
  return {
    uri,
    name,
    ...createFileSource(file),
    discard: () => file.delete(),
  };
}

async function pickFiles(mimeTypes: string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple }).finally(
    waitForDismissal,
  );
  return (assets ?? []).map(({ uri, name }) => pickedOnPhone(uri, name));
}

async function pickFolder(): Promise<SendFile | null> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });
  if (!folder) return null;
  return async ({ name, mimeType, bytes }) => {
    // The document provider numbers a name that is taken, so no file is replaced.
    await writeFileBytes(folder.createFile(name, mimeType), bytes);
    return 'saved';
  };
}

export function createPhoneFileServices(): FileServices {
  const outbox = freshCacheFolder('outbox');
  return {
    files: createPhoneFileStore(),
    pickDocument: async (mimeTypes) => (await pickFiles(mimeTypes, false)).at(0) ?? null,
    pickDocuments: (mimeTypes) => pickFiles(mimeTypes, true),
    async shareFile({ name, mimeType, bytes }) {
      const file = new File(outbox, name);
      await writeFileBytes(file, bytes);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
      return 'unconfirmed';
    },
    pickFolder: Platform.OS === 'android' ? pickFolder : undefined,
  };
}
