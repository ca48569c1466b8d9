import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { waitForDismissal } from '@/services/device/waitForDismissal';
import type { FileServices, PickedFile } from '@/types/files.types';

import { readFileBytes, writeFileBytes } from './phoneFileBytes';
import { createPhoneFileStore, freshCacheFolder } from './phoneFileStore';

export function pickedOnPhone(uri: string, name: string): PickedFile {
  const file = new File(uri);
  return {
    uri,
    name,
    size: file.size,
    read: async (limit) => readFileBytes(file, limit),
    discard: () => file.delete(),
  };
}

export function createPhoneFileServices(): FileServices {
  const outbox = freshCacheFolder('outbox');
  return {
    files: createPhoneFileStore(),
    async pickDocument(mimeTypes) {
      const { assets } = await getDocumentAsync({ type: mimeTypes }).finally(waitForDismissal);
      return assets && pickedOnPhone(assets[0].uri, assets[0].name);
    },
    async shareFile({ name, mimeType, bytes }) {
      const file = new File(outbox, name);
      writeFileBytes(file, bytes);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
  };
}
