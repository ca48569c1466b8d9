import { useOpenProject } from '@/contexts/EditorContext';
import { notify } from '@/controllers/toasts/notify';
import { excludeByName } from '@/core/profile/profileEdits';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { addSavedMaterial } from '@/store/profile/pricingActions';
import { selectProfile } from '@/store/profile/profileSlice';
import type { SavedMaterial } from '@/types/quote.types';

import { useMoneyFormat } from './useMoneyFormat';

interface SavedMaterials {
  /** The saved materials that the open project does not have yet. */
  offers: SavedMaterial[];
  /** Returns the id of the project's copy. */
  handleAdd: (saved: SavedMaterial, layerIds?: ReadonlySet<string>) => string;
}

export function useSavedMaterials(): SavedMaterials {
  const dispatch = useAppDispatch();
  const { materials } = useOpenProject();
  const { savedMaterials } = useAppSelector(selectProfile);
  const { currency } = useMoneyFormat();
  return {
    offers: excludeByName(savedMaterials, materials),
    handleAdd(saved, layerIds = new Set()) {
      if (saved.currency !== currency && saved.material.price !== null) {
        notify(
          `${saved.material.name} was priced in ${saved.currency}. Give it a price in ${currency}.`,
        );
      }
      return dispatch(addSavedMaterial(saved, layerIds));
    },
  };
}
