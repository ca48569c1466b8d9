import type { Ground, Project } from '@/types/drawing.types';

import { createLayer } from './layers';

interface Origin {
  name: string;
  ownerId: string | null;
  createdAt: string;
}

export function createProject(ground: Ground, origin: Origin, newId: () => string): Project {
  return {
    ...ground,
    ...origin,
    id: newId(),
    updatedAt: origin.createdAt,
    layers: [createLayer(newId(), [])],
    materials: [],
    metricUnit: null,
    imperialUnit: null,
  };
}
