import type { Project, Sheet } from '@/types/drawing.types';

interface Origin {
  name: string;
  ownerId: string | null;
  createdAt: string;
}

export function createProject(sheets: Sheet[], origin: Origin, newId: () => string): Project {
  return {
    ...origin,
    id: newId(),
    updatedAt: origin.createdAt,
    sheets,
    groups: [],
    materials: [],
    metricUnit: null,
    imperialUnit: null,
  };
}
