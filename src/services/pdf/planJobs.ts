import { getBoxCenter } from '@/core/geometry/boxes';
import { fitBoundary } from '@/core/plan/boundary/fitBoundary';
import { extractGeometry } from '@/core/plan/extraction/extractGeometry';
import type { PackedOperators } from '@/core/plan/extraction/packOperators';
import { outlineAllRooms, outlineRoom } from '@/core/plan/rooms/outlineRooms';
import { indexLines, indexWallFaces } from '@/core/plan/snapping/indexPlan';
import { buildWallModel, type WallModel } from '@/core/plan/walls/buildWallModel';
import { createTaskContext, runStepsInTask } from '@/core/tasks';
import { HOST_SCHEDULER } from '@/services/bridge/nextTask';
import type { Job } from '@/types/bridge.types';
import type { FoundOutline, OutlineAttempt, OutlineQuery, RoomsQuery } from '@/types/outline.types';
import type { TextLine } from '@/types/pictures.types';
import type { PackedSegments, PlanGeometry, PlanIndex, PlanScale } from '@/types/plan.types';

import type { PageAccess, PdfJob } from './openDocument';

interface PlanAccess extends PageAccess {
  scale: PlanScale;
}

/** Reads from the document that pdf.js has open. */
export interface PageReader {
  readOperators(access: PageAccess, job: PdfJob): Promise<PackedOperators>;
  readTextLines(access: PageAccess, job: PdfJob): Promise<TextLine[]>;
}

type PlanJob<Output, Input = object> = (input: PlanAccess & Input, job: Job) => Promise<Output>;

export type PlanJobs = {
  indexPlanLines: PlanJob<PlanIndex>;
  indexPlanWalls: PlanJob<PlanIndex>;
  preparePlanRooms: PlanJob<boolean>;
  outlinePlanRoom: PlanJob<OutlineAttempt, { query: OutlineQuery }>;
  outlinePlanRooms: PlanJob<FoundOutline[], { query: RoomsQuery }>;
};

interface CachedPage {
  key: string;
  /** Null for a page that has too many segments. */
  geometry: Promise<PlanGeometry | null>;
  lines: Promise<PackedSegments | null>;
  textLines?: TextLine[];
  /** By scale, because a sheet's details may have scales of their own. */
  models: Map<string, WallModel>;
}

const MAX_CACHED_MODELS = 3;

/** The jobs run in a worker of their own in a browser, and in the PDF web view on a phone. */
export function createPlanJobs(reader: PageReader): PlanJobs {
  /** Only the page that was read last. */
  let cache: CachedPage | undefined;
  let isFitCompiled = false;

  function loadPage(access: PageAccess, job: PdfJob): CachedPage {
    const key = `${access.page} ${access.uri}`;
    if (cache?.key === key) return cache;
    // Later jobs share this read, so the first job's cancellation must not stop it.
    const geometry = reader
      .readOperators(access, { ...job, signal: new AbortController().signal })
      .then(extractGeometry);
    const lines = geometry.then((segments) => segments && indexLines(segments));
    lines.catch(() => (cache = undefined));
    return (cache = { key, geometry, lines, models: new Map() });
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
    (loadPage(access, job).textLines ??= await reader.readTextLines(access, job));

  return {
    async indexPlanLines(access, job) {
      const page = loadPage(access, job);
      return { segments: await page.lines, isOverLimit: (await page.geometry) === null };
    },
    async indexPlanWalls(access, job) {
      const lines = await loadPage(access, job).lines;
      const model = await loadModel(access, job);
      return {
        segments: model && indexWallFaces(model, lines),
        isOverLimit: model?.isOverLimit ?? true,
      };
    },
    async preparePlanRooms(access, job) {
      const model = await loadModel(access, job);
      if (!model?.hasWalls) return false;
      await loadTextLines(access, job);
      // The first fit is three times slower until the JIT compiles it, so it runs before the first tap.
      if (!isFitCompiled)
        fitBoundary(model, model.doors[0]?.hinge ?? getBoxCenter(model.bounds), []);
      isFitCompiled = true;
      return true;
    },
    async outlinePlanRoom({ query, ...access }, job) {
      const model = await loadModel(access, job);
      if (!model || model.isOverLimit) return 'overLimit';
      return model.hasWalls ? outlineRoom(model, await loadTextLines(access, job), query) : null;
    },
    async outlinePlanRooms({ query, ...access }, job) {
      const model = await loadModel(access, job);
      if (!model) return [];
      const steps = outlineAllRooms(model, await loadTextLines(access, job), query);
      return runStepsInTask(steps, createTaskContext(HOST_SCHEDULER, job.signal, job.report));
    },
  };
}
