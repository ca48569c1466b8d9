import type { ReadFault } from '@/types/storage.types';

export const READ_FAULTS: Record<ReadFault, string> = {
  failed: "This device's storage didn't answer. Nothing was changed, so try again.",
  damaged: 'The data is damaged, and was left as it is. Restore a backup if you have one.',
  newer: 'The data is from a newer version of Ambit. Update the app to open it.',
};
