import { forEachCell } from '../raster/grid';
import {
  refineEllipse,
  createEllipse,
  getMinorRadius,
  getRelativeDistance,
  measureSupport,
  type EdgeEllipse,
} from './edgeEllipses';
import type { Field } from './field';
import { addCell, createMoments, getEllipticity } from './moments';
import type { Blob } from './segmentObjects';

/** A clump is less elliptical than this, and holds from and to so many discs of the example's radius. */
const CLUMP = { maxEllipticity: 0.96, minDiscs: 1.5, maxDiscs: 100 };
/** In radii of the example: the spacing of the starting circles, and the limits of a minor radius. */
const MEMBER = {
  spacing: 0.8,
  startRadius: 0.9,
  minRadius: 0.5,
  maxRadius: 1.8,
  maxAspectRatio: 3.5,
  minSupport: 0.92,
};
/** The least distance of a member's centre from another's, relative to that one's radius. */
const MIN_CENTRE_DISTANCE = 1.5;
/** The share of a clump that its members must cover. */
const MIN_COVERAGE = 0.6;
/** A member takes the clump's cells up to this relative distance from its centre. */
const MAX_CELL_DISTANCE = 1.25;

function findMembers(
  heights: Field,
  labels: Int32Array,
  blob: Blob,
  radius: number,
): EdgeEllipse[] {
  const isInBlob = (x: number, y: number): boolean =>
    labels[Math.round(y) * heights.width + Math.round(x)] === blob.label;
  const isAllowed = (ellipse: EdgeEllipse): boolean => {
    const minorRadius = getMinorRadius(ellipse);
    return (
      minorRadius >= MEMBER.minRadius * radius &&
      minorRadius <= MEMBER.maxRadius * radius &&
      Math.max(ellipse.radiusA, ellipse.radiusB) <= MEMBER.maxAspectRatio * minorRadius &&
      isInBlob(ellipse.x, ellipse.y)
    );
  };
  const spacing = MEMBER.spacing * radius;
  const startRadius = MEMBER.startRadius * radius;
  const candidates: EdgeEllipse[] = [];
  for (let y = blob.minY + spacing; y < blob.maxY; y += spacing) {
    for (let x = blob.minX + spacing; x < blob.maxX; x += spacing) {
      if (!isInBlob(x, y)) continue;
      const circle = createEllipse(heights, { x, y }, startRadius, startRadius, candidates.length);
      candidates.push(refineEllipse(heights, circle, isAllowed));
    }
  }

  const members: EdgeEllipse[] = [];
  const areOverlapping = (a: EdgeEllipse, b: EdgeEllipse): boolean =>
    Math.min(getRelativeDistance(a, b.x, b.y), getRelativeDistance(b, a.x, a.y)) <
    MIN_CENTRE_DISTANCE;
  for (const candidate of candidates.sort((a, b) => b.score - a.score)) {
    if (members.some((member) => areOverlapping(member, candidate))) continue;
    if (measureSupport(heights, candidate) >= MEMBER.minSupport) members.push(candidate);
  }
  return members;
}

function isClump(heights: Field, labels: Int32Array, blob: Blob, radius: number): boolean {
  const discCount = blob.area / (Math.PI * radius ** 2);
  if (discCount < CLUMP.minDiscs || discCount > CLUMP.maxDiscs) return false;
  const moments = createMoments();
  forEachCell(heights, blob, (index, x, y) => {
    if (labels[index] === blob.label) addCell(moments, x, y);
  });
  return getEllipticity(moments) < CLUMP.maxEllipticity;
}

/** Gives each member the cells of `blob` that are nearest to it and connected to its centre. */
function assignCells(
  heights: Field,
  labels: Int32Array,
  blob: Blob,
  members: EdgeEllipse[],
): number[][] {
  const owners = new Map<number, EdgeEllipse>();
  forEachCell(heights, blob, (index, x, y) => {
    if (labels[index] !== blob.label) return;
    let minDistance = MAX_CELL_DISTANCE;
    for (const member of members) {
      const distance = getRelativeDistance(member, x, y);
      if (distance >= minDistance) continue;
      minDistance = distance;
      owners.set(index, member);
    }
  });
  const { width } = heights;
  return members.map((member) => {
    const cells = [Math.round(member.y) * width + Math.round(member.x)];
    for (const index of cells) {
      for (const neighbour of [index - 1, index + 1, index - width, index + width]) {
        if (owners.get(neighbour) === member && owners.delete(neighbour)) cells.push(neighbour);
      }
    }
    return cells;
  });
}

/** Relabels, in place, each of `blobs` whose edges show it to be several ellipses of about `radius`. */
export function splitClumps(
  heights: Field,
  labels: Int32Array,
  blobs: Blob[],
  radius: number,
): void {
  let lastLabel = blobs.reduce((max, { label }) => Math.max(max, label), 0);
  for (const blob of blobs.filter((each) => isClump(heights, labels, each, radius))) {
    const members = findMembers(heights, labels, blob, radius);
    if (members.length < 2) continue;
    const memberCells = assignCells(heights, labels, blob, members);
    if (memberCells.flat().length < MIN_COVERAGE * blob.area) continue;
    forEachCell(heights, blob, (index) => {
      if (labels[index] === blob.label) labels[index] = 0;
    });
    for (const cells of memberCells) {
      lastLabel++;
      for (const index of cells) labels[index] = lastLabel;
    }
  }
}
