import { getDocumentAsync } from 'expo-document-picker';

import type { FileServices, PickedFile } from '@/types/files.types';

import { createBlob, createBlobSource, createBrowserFileStore } from './browserFileStore';

const DOWNLOAD_GRACE_MS = 60_000;

export const pickedInBrowser = (uri: string, file: File): PickedFile => ({
  uri,
  name: file.name,
  ...createBlobSource(file),
  discard: () => URL.revokeObjectURL(uri),
});

async function pickFiles(mimeTypes: string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false, multiple });
  return (assets ?? []).flatMap(({ uri, file }) => (file ? pickedInBrowser(uri, file) : []));
}

export function createBrowserFileServices(): FileServices {
  return {
    files: createBrowserFileStore(),
    pickDocument: async (mimeTypes) => (await pickFiles(mimeTypes, false)).at(0) ?? null,
    pickDocuments: (mimeTypes) => pickFiles(mimeTypes, true),
    async shareFile({ name, mimeType, bytes }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await createBlob(bytes, mimeType));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
      return 'saved';
    },
  };
}
