import type { Geometry } from 'geojson';

import { LIMITS } from '@/constants/limits';
import type { FoundShape, SourceFeature } from '@/types/import.types';

import { positionsOf, RECIPE_PROPERTY, sealOf, type Recipe } from '../../recipe';
import { asRecord, requireArray } from '../json';
import { MIN_CORNER_COUNT, readPositions } from './corners';

interface ExportedFeature extends SourceFeature {
  geometry: Geometry | null;
  recipe: Recipe;
}

const ROLES: readonly unknown[] = ['area', 'cutout', 'ruler'];
const COLOR = /^#[\da-f]{6}$/i;
const COORDINATE_DEPTHS = new Map<unknown, number>([
  ['Point', 1],
  ['MultiPoint', 2],
  ['LineString', 2],
  ['MultiLineString', 3],
  ['Polygon', 3],
  ['MultiPolygon', 4],
]);

const isNumberArray = (value: unknown, depth: number): boolean =>
  Array.isArray(value) &&
  value.every((item) => (depth > 1 ? isNumberArray(item, depth - 1) : typeof item === 'number'));

function isSimpleGeometry(geometry: unknown): boolean {
  const { type, coordinates } = asRecord(geometry);
  const depth = COORDINATE_DEPTHS.get(type);
  return depth !== undefined && isNumberArray(coordinates, depth);
}

function isExportedGeometry(geometry: unknown): geometry is Geometry | null {
  const { type, geometries } = asRecord(geometry);
  if (type !== 'GeometryCollection') return geometry === null || isSimpleGeometry(geometry);
  return Array.isArray(geometries) && geometries.every(isSimpleGeometry);
}

function parseRecipe(text: unknown): Recipe | null {
  if (typeof text !== 'string') return null;
  try {
    const recipe: Recipe = JSON.parse(text);
    const { role, color } = asRecord(recipe);
    return ROLES.includes(role) && typeof color === 'string' && COLOR.test(color) ? recipe : null;
  } catch {
    // Some tools cut long properties short. The feature is then read as any other.
    return null;
  }
}

const readPositive = (value: unknown): number | undefined =>
  typeof value === 'number' && value > 0 && value <= LIMITS.typedLength ? value : undefined;

function rebuildShape({ attributes, geometry, recipe }: ExportedFeature): FoundShape {
  const { role, color } = recipe;
  const corners = readPositions(
    recipe.corners ?? positionsOf(geometry).slice(0, recipe.closed ? -1 : undefined),
  );
  return {
    attributes: { name: attributes.name },
    role,
    color,
    corners,
    controls: requireArray(recipe.controls ?? []).map((control) =>
      control ? readPositions([control])[0] : undefined,
    ),
    closed: recipe.closed === true && role !== 'ruler' && corners.length >= MIN_CORNER_COUNT,
    visible: recipe.visible !== false,
    width: readPositive(recipe.width),
    slope: readPositive(recipe.slope),
  };
}

function rebuildShapes(features: readonly ExportedFeature[]): FoundShape[] {
  const shapes = features.map(rebuildShape);
  const byOrder = new Map(features.map(({ recipe }, index) => [recipe.order, shapes[index]]));
  features.forEach(({ recipe: { cutFrom, takenOutOf } }, index) => {
    if (cutFrom !== undefined) shapes[index].cutFrom = byOrder.get(cutFrom);
    if (Array.isArray(takenOutOf)) {
      shapes[index].takenOutOf = takenOutOf.flatMap((order) => byOrder.get(order) ?? []);
    }
  });
  return shapes;
}

interface RecipeOutcome {
  /** The layers of Ambit's own exports, where no other tool has changed their outlines. */
  rebuilt: FoundShape[];
  /** To be read as they look. */
  others: SourceFeature[];
  /** Cut-outs of a changed export. Its polygons already have them as holes. */
  appliedCutoutCount: number;
}

export function followRecipes(features: readonly SourceFeature[]): RecipeOutcome {
  const outcome: RecipeOutcome = { rebuilt: [], others: [], appliedCutoutCount: 0 };
  const bySeal = new Map<number, ExportedFeature[]>();
  for (const feature of features) {
    const { geometry } = feature;
    const recipe = parseRecipe(feature.attributes[RECIPE_PROPERTY]);
    if (recipe && isExportedGeometry(geometry)) {
      const members = bySeal.get(recipe.seal) ?? [];
      members.push({ ...feature, geometry, recipe });
      bySeal.set(recipe.seal, members);
    } else {
      outcome.others.push(feature);
    }
  }
  for (const [seal, members] of bySeal) {
    if (sealOf(members) === seal) {
      for (const shape of rebuildShapes(members)) outcome.rebuilt.push(shape);
      continue;
    }
    for (const member of members) {
      if (member.recipe.role === 'cutout') outcome.appliedCutoutCount++;
      else outcome.others.push(member);
    }
  }
  return outcome;
}
