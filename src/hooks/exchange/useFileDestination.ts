import { useServices } from '@/contexts/ServicesContext';
import type { FileDestination, SendFile } from '@/types/files.types';

/** The returned function resolves to null if the user cancels the folder picker. */
export function useFileDestination(): (destination: FileDestination) => Promise<SendFile | null> {
  const { shareFile, pickFolder } = useServices();
  return async (destination) => (destination === 'folder' && pickFolder ? pickFolder() : shareFile);
}
