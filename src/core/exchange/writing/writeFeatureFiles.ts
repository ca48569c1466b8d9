import { LIMITS } from '@/constants/limits';
import { sumOf } from '@/core/results/statisticsOf';
import { chainSteps, mapInSteps, scaleProgress } from '@/core/steps';
import { createSubtask, runStepsInTask } from '@/core/tasks';
import type { ExportJob } from '@/types/exchange.types';
import type { FileBytes } from '@/types/files.types';
import type { Steps } from '@/types/tasks.types';

import { printable } from '../wording';
import { compactCutout, createFeatures, type LayerFeature } from './createFeatures';
import { streamText, type WriteText } from './streamText';

export interface FeatureFormat {
  formatHeader(name: string, features: readonly LayerFeature[]): string;
  writeFeature(write: WriteText, feature: LayerFeature, recipeJson: string): Steps;
  separator: string;
  footer: string;
}

/** What a set of features uses of the import's limits. */
interface Usage {
  byteCount: number;
  vertexCount: number;
}

const MAX_SEAL = 2 ** 32 - 1;
/** For a file's header and footer. */
const RESERVED_BYTE_COUNT = 256 * 1024;
const MAX_FEATURE_BYTES = LIMITS.fileBytes - RESERVED_BYTE_COUNT;
/** UTF-8 has at most three bytes for each UTF-16 code unit. */
const MAX_EXTRA_BYTES_PER_LETTER = 2;
const PREPARATION_SHARE = 0.75;

const formatRecipe = ({ recipe }: LayerFeature, seal: number): string =>
  JSON.stringify({ seal, ...recipe });

/** Returns an upper bound that is exact but for a few bytes. Only names can be other than ASCII. */
function* measureByteCount(format: FeatureFormat, feature: LayerFeature): Steps<number> {
  const { name, material } = feature.properties;
  let byteCount = (name.length + (material?.length ?? 0)) * MAX_EXTRA_BYTES_PER_LETTER;
  const count: WriteText = (text) => void (byteCount += text.length);
  count(format.separator);
  yield* format.writeFeature(count, feature, formatRecipe(feature, MAX_SEAL));
  return byteCount;
}

/** A cut-out must be in the same file as the layer that it is tied to. */
const getGroupId = ({ layer }: LayerFeature): string => layer.cutFromId ?? layer.id;

function* measureGroups(
  format: FeatureFormat,
  features: LayerFeature[],
): Steps<Map<string, Usage>> {
  const groups = new Map<string, Usage>();
  yield* chainSteps(features, function* addToGroup(feature) {
    const group = groups.get(getGroupId(feature)) ?? { byteCount: 0, vertexCount: 0 };
    group.byteCount += yield* measureByteCount(format, feature);
    group.vertexCount += feature.layer.vertices.length;
    groups.set(getGroupId(feature), group);
  });
  return groups;
}

function* packGroups(
  groups: Map<string, Usage>,
  features: LayerFeature[],
): Steps<LayerFeature[][]> {
  const parts: LayerFeature[][] = [[]];
  const partsByGroupId = new Map<string, LayerFeature[]>();
  let used: Usage = { byteCount: 0, vertexCount: 0 };
  for (const [groupId, { byteCount, vertexCount }] of groups) {
    const fits =
      used.byteCount + byteCount <= MAX_FEATURE_BYTES &&
      used.vertexCount + vertexCount <= LIMITS.importedVertices;
    if (!fits && used.vertexCount > 0) {
      parts.push([]);
      used = { byteCount: 0, vertexCount: 0 };
    }
    used.byteCount += byteCount;
    used.vertexCount += vertexCount;
    partsByGroupId.set(groupId, parts[parts.length - 1]);
    yield;
  }
  for (const feature of features) partsByGroupId.get(getGroupId(feature))?.push(feature);
  return parts;
}

/** Divides `features` among files that are each within the limits of Ambit's own import. */
function* splitFeatures(format: FeatureFormat, features: LayerFeature[]): Steps<LayerFeature[][]> {
  const groups = yield* scaleProgress(0, 0.5, measureGroups(format, features));
  const isOversized = (groupId: string | null): boolean =>
    (groups.get(groupId ?? '')?.byteCount ?? 0) > MAX_FEATURE_BYTES;
  if (![...groups.keys()].some(isOversized)) return yield* packGroups(groups, features);

  const compacted = yield* mapInSteps(features, (feature) =>
    isOversized(feature.layer.cutFromId) ? compactCutout(feature) : feature,
  );
  const compactedGroups = yield* scaleProgress(0.5, 1, measureGroups(format, compacted));
  return yield* packGroups(compactedGroups, compacted);
}

function* writeDocument(
  write: WriteText,
  format: FeatureFormat,
  name: string,
  features: readonly LayerFeature[],
): Steps {
  const seal = sumOf(features, ({ checksum }) => checksum) >>> 0;
  write(format.formatHeader(name, features));
  yield* chainSteps(features, (feature, index) => {
    if (index > 0) write(format.separator);
    return format.writeFeature(write, feature, formatRecipe(feature, seal));
  });
  write(format.footer);
}

/** Returns one file, or several if one would be too large to import. */
export async function writeFeatureFiles(
  job: ExportJob,
  format: FeatureFormat,
): Promise<FileBytes[]> {
  const { project, sheet, task } = job;
  function* prepareParts(): Steps<LayerFeature[][]> {
    const features = yield* scaleProgress(0, 0.75, createFeatures(sheet, project.materials));
    return yield* scaleProgress(0.75, 1, splitFeatures(format, features));
  }
  const parts = await runStepsInTask(prepareParts(), createSubtask(task, 0, PREPARATION_SHARE));
  const writeTask = createSubtask(task, PREPARATION_SHARE, 1);
  return parts.map((features, index) =>
    streamText(
      createSubtask(writeTask, index / parts.length, (index + 1) / parts.length),
      (write) => writeDocument(write, format, printable(project.name), features),
    ),
  );
}
