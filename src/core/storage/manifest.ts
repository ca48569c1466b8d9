import type { Manifest } from '@/types/storage.types';

function isManifest({ version, root, files, summary }: Manifest): boolean {
  return (
    Number.isInteger(version) &&
    [root, summary.id, summary.name, summary.updatedAt].every((text) => typeof text === 'string') &&
    Array.isArray(files) &&
    !Number.isNaN(Date.parse(summary.updatedAt)) &&
    (summary.total === null || Number.isFinite(summary.total))
  );
}

/** Null where the text is no manifest of any version. */
export function parseManifest(text: string | null): Manifest | null {
  try {
    const manifest: Manifest = JSON.parse(text ?? '');
    return isManifest(manifest) ? manifest : null;
  } catch {
    return null;
  }
}
