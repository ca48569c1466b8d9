import type { FoundShape, MapFeature } from '@/types/exchange.types';

import { positionsOf, RECIPE_PROPERTY, sealOf, type Recipe } from '../recipe';
import { FEWEST_CORNERS, requireArray, placeAt } from './corners';

type NamedFeature = MapFeature & { name: string };

interface Exported extends NamedFeature {
  recipe: Recipe;
}

const ROLES: readonly Recipe['role'][] = ['area', 'cutout', 'ruler'];

function recipeOf({ properties }: NamedFeature): Recipe | null {
  if (!properties?.[RECIPE_PROPERTY]) return null;
  try {
    const recipe: Recipe = JSON.parse(properties[RECIPE_PROPERTY]);
    return ROLES.includes(recipe.role) && recipe.color.match(/^#[\da-f]{6}$/i) ? recipe : null;
  } catch {
    // Some tools cut long properties short. The feature is then read as any other.
    return null;
  }
}

function shapeOf({ name, geometry, recipe }: Exported): FoundShape {
  const { role, color } = recipe;
  const drawn = recipe.corners ?? positionsOf(geometry).slice(0, recipe.closed ? -1 : undefined);
  const corners = requireArray(drawn).map(placeAt);
  return {
    name,
    role,
    color,
    corners,
    controls: requireArray(recipe.controls ?? []).map((pull) => (pull ? placeAt(pull) : undefined)),
    closed: recipe.closed === true && role !== 'ruler' && corners.length >= FEWEST_CORNERS,
    visible: recipe.visible !== false,
  };
}

function rebuild(features: readonly Exported[]): FoundShape[] {
  const shapes = features.map(shapeOf);
  const byOrder = new Map(features.map(({ recipe }, index) => [recipe.order, shapes[index]]));
  features.forEach(({ recipe: { cutFrom } }, index) => {
    if (cutFrom !== undefined) shapes[index].cutFrom = byOrder.get(cutFrom);
  });
  return shapes;
}

interface Sorted {
  /** The layers of Ambit's own exports, where no other tool has changed their outlines. */
  rebuilt: FoundShape[];
  /** To be read as they look. */
  others: NamedFeature[];
  /** Cut-outs of a changed export. Its polygons already have them as holes. */
  spentCutouts: number;
}

export function followRecipes(features: readonly NamedFeature[]): Sorted {
  const sorted: Sorted = { rebuilt: [], others: [], spentCutouts: 0 };
  const bySeal = new Map<number, Exported[]>();
  for (const feature of features) {
    const recipe = recipeOf(feature);
    if (!recipe) sorted.others.push(feature);
    else if (!bySeal.get(recipe.seal)?.push({ ...feature, recipe })) {
      bySeal.set(recipe.seal, [{ ...feature, recipe }]);
    }
  }
  for (const [seal, members] of bySeal) {
    if (sealOf(members) === seal) {
      for (const shape of rebuild(members)) sorted.rebuilt.push(shape);
      continue;
    }
    for (const member of members) {
      if (member.recipe.role === 'cutout') sorted.spentCutouts++;
      else sorted.others.push(member);
    }
  }
  return sorted;
}
