import type { Material } from '@/types/materials.types';
import type { Profile, SavedMaterial } from '@/types/quote.types';

export type ProfileEdit = (profile: Profile) => Profile;

export const EMPTY_PROFILE: Profile = { savedMaterials: [], business: null, currency: null };

/** With the largest logo, this many stay below the limit of one stored value. */
const MAX_SAVED_MATERIALS = 500;

export const isProfileEmpty = ({ savedMaterials, business, currency }: Profile): boolean =>
  savedMaterials.length === 0 && business === null && currency === null;

const getNameKey = ({ name }: Pick<Material, 'name'>): string => name.toLowerCase();

/** Returns those of `savedMaterials` whose name none of `materials` has. */
export function excludeByName(
  savedMaterials: readonly SavedMaterial[],
  materials: readonly Pick<Material, 'name'>[],
): SavedMaterial[] {
  const usedNames = new Set(materials.map(getNameKey));
  return savedMaterials.filter(({ material }) => !usedNames.has(getNameKey(material)));
}

/** Replaces the saved material of the same name. Past the limit, the oldest one is dropped. */
export const upsertSavedMaterial =
  (saved: SavedMaterial): ProfileEdit =>
  (profile) => {
    const others = excludeByName(profile.savedMaterials, [saved.material]);
    return { ...profile, savedMaterials: [saved, ...others].slice(0, MAX_SAVED_MATERIALS) };
  };

export const forgetMaterials =
  (names: readonly string[]): ProfileEdit =>
  (profile) => ({
    ...profile,
    savedMaterials: profile.savedMaterials.filter(({ material }) => !names.includes(material.name)),
  });

/** Makes `currency` the default, and that of each saved price that one of `materials` has too. */
export const setProfileCurrency =
  (currency: string, materials: readonly Material[]): ProfileEdit =>
  (profile) => {
    const prices = new Map(materials.map((material) => [getNameKey(material), material.price]));
    const savedMaterials = profile.savedMaterials.map((saved) =>
      prices.get(getNameKey(saved.material)) === saved.material.price
        ? { ...saved, currency }
        : saved,
    );
    return { ...profile, currency, savedMaterials };
  };

/** Adds what the profile lacks from `source`, and replaces nothing. */
export const mergeProfile =
  (source: Profile): ProfileEdit =>
  ({ savedMaterials, business, currency }) => {
    const materials = savedMaterials.map(({ material }) => material);
    const added = excludeByName(source.savedMaterials, materials);
    return {
      savedMaterials: [...savedMaterials, ...added].slice(0, MAX_SAVED_MATERIALS),
      business: business ?? source.business,
      currency: currency ?? source.currency,
    };
  };

/** Returns the values of `saved` for a project in `currency`. A price in another one is dropped. */
export const getMaterialInCurrency = (
  saved: SavedMaterial,
  currency: string,
): SavedMaterial['material'] =>
  saved.currency === currency ? saved.material : { ...saved.material, price: null };
