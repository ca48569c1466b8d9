import { AnnotationMode, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { extractGeometry } from '@/core/plan/extraction/extractGeometry';
import { outlineAllRooms, outlineRoom } from '@/core/plan/rooms/outlineRooms';
import { indexLines, indexWallFaces } from '@/core/plan/snapping/indexPlan';
import { buildWallModel, type WallModel } from '@/core/plan/walls/buildWallModel';
import type { FoundOutline, OutlineQuery, OutlineResult, RoomsQuery } from '@/types/outline.types';
import type { TextLine } from '@/types/pictures.types';
import type { PlanGeometry, PlanIndex, PlanScale } from '@/types/plan.types';

import {
  getRasterViewport,
  openDocument,
  openPage,
  type PageAccess,
  type PdfJob,
} from './openDocument';
import { readTextLines } from './readTextLines';

interface PlanAccess extends PageAccess {
  scale: PlanScale;
}

interface CachedPage {
  key: string;
  /** Null for a page that has too many segments. */
  geometry: Promise<PlanGeometry | null>;
  textLines?: TextLine[];
  /** By scale, because a sheet's details may have scales of their own. */
  models: Map<string, WallModel>;
}

const MAX_CACHED_MODELS = 3;

/** Only the page that was read last. */
let cache: CachedPage | undefined;

async function readGeometry(access: PageAccess, job: PdfJob): Promise<PlanGeometry | null> {
  const document = await (await openDocument(access, job)).document;
  const page = await openPage(access, job);
  const [operators, layers] = await Promise.all([
    // Annotations are mark-up on the drawing, not part of it.
    page.getOperatorList({ annotationMode: AnnotationMode.DISABLE }),
    document.getOptionalContentConfig(),
  ]);
  const { transform, width, height } = getRasterViewport(page);
  const geometry = extractGeometry({
    ...operators,
    codes: OPS,
    transform,
    size: { width, height },
    isVisible: (content) => layers.isVisible(content),
  });
  // Releases the operator list, which is many times the size of the geometry.
  page.cleanup();
  return geometry;
}

function loadPage(access: PageAccess, job: PdfJob): CachedPage {
  const key = `${access.page} ${access.uri}`;
  if (cache?.key === key) return cache;
  // Later jobs share this read, so the first job's cancellation must not stop it.
  const geometry = readGeometry(access, { ...job, signal: new AbortController().signal });
  geometry.catch(() => (cache = undefined));
  return (cache = { key, geometry, models: new Map() });
}

async function loadModel(access: PlanAccess, job: PdfJob): Promise<WallModel | null> {
  const page = loadPage(access, job);
  const geometry = await page.geometry;
  if (!geometry) return null;
  job.signal.throwIfAborted();
  const key = JSON.stringify(access.scale);
  const model = page.models.get(key) ?? buildWallModel(geometry, access.scale);
  if (!page.models.has(key) && page.models.size >= MAX_CACHED_MODELS) page.models.clear();
  page.models.set(key, model);
  return model;
}

const loadTextLines = async (access: PageAccess, job: PdfJob): Promise<TextLine[]> =>
  (loadPage(access, job).textLines ??= await readTextLines(access, job));

async function indexPlanLines(access: PageAccess, job: PdfJob): Promise<PlanIndex> {
  const geometry = await loadPage(access, job).geometry;
  return { segments: geometry && indexLines(geometry), isOverLimit: geometry === null };
}

async function indexPlanWalls(access: PlanAccess, job: PdfJob): Promise<PlanIndex> {
  const model = await loadModel(access, job);
  return { segments: model && indexWallFaces(model), isOverLimit: model?.isOverLimit ?? true };
}

async function preparePlanRooms(access: PlanAccess, job: PdfJob): Promise<boolean> {
  const hasWalls = (await loadModel(access, job))?.hasWalls ?? false;
  if (hasWalls) await loadTextLines(access, job);
  return hasWalls;
}

async function outlinePlanRoom(
  { query, ...access }: PlanAccess & { query: OutlineQuery },
  job: PdfJob,
): Promise<OutlineResult | null> {
  const model = await loadModel(access, job);
  return model?.hasWalls ? outlineRoom(model, await loadTextLines(access, job), query) : null;
}

async function outlinePlanRooms(
  { query, ...access }: PlanAccess & { query: RoomsQuery },
  job: PdfJob,
): Promise<FoundOutline[]> {
  const model = await loadModel(access, job);
  return model ? outlineAllRooms(model, await loadTextLines(access, job), query) : [];
}

/** They run in a worker of their own in a browser, and in the PDF web view on a phone. */
export const planJobs = {
  indexPlanLines,
  indexPlanWalls,
  preparePlanRooms,
  outlinePlanRoom,
  outlinePlanRooms,
};

export type PlanJobs = typeof planJobs;
