import { getDocumentAsync } from 'expo-document-picker';

import type { FileServices, PickedFile } from '@/types/files.types';

import { createBrowserFileStore } from './browserFileStore';

const DOWNLOAD_GRACE_MS = 60_000;

export const pickedInBrowser = (uri: string, file: File): PickedFile => ({
  uri,
  name: file.name,
  size: file.size,
  read: async (limit) => new Uint8Array(await file.slice(0, limit).arrayBuffer()),
  discard: () => URL.revokeObjectURL(uri),
});

export function createBrowserFileServices(): FileServices {
  return {
    files: createBrowserFileStore(),
    async pickDocument(mimeTypes) {
      const [asset] = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets ?? [];
      return asset?.file ? pickedInBrowser(asset.uri, asset.file) : null;
    },
    async shareFile({ name, mimeType, bytes }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
    },
  };
}
