import type { Box, Point, Position } from './geometry.types';

/** Edge `i` of a ring runs from point `i` to the next. */
export interface EdgeSizes {
  lengths: number[];
  /** Each edge's signed share of the ring's area. */
  shares: number[];
}

/** A closed run of straight edges or great circles. It does not repeat its first point. */
export interface Ring extends EdgeSizes {
  points: readonly Position[];
  box: Box;
  signedArea: number;
  perimeter: number;
  shortestEdge: number;
  longestEdge: number;
}

/** The ground that its rings wind around. */
export interface Region {
  rings: readonly Ring[];
  box: Box;
  area: number;
}

/** A region minus its cut-outs. Each cut-out is already clipped to the region. */
export interface NetRegion {
  region: Region;
  cutouts: readonly Region[];
}

/** Bounds a shape by both an upright box and a rotated one, which fits a slanted strip tightly. */
export interface OrientedBox {
  box: Box;
  center: Point;
  /** The unit vector along the rotated box's length. */
  axis: Point;
  halfLength: number;
  halfWidth: number;
}

export interface Disc {
  center: Position;
  radius: number;
}

/** A flat picture of a space, in which edges are taken to be straight. */
export interface Chart {
  /** Charts with the same name place every position alike. */
  name: string;
  toPlane(position: Position): Point;
  fromPlane(point: Point): Position;
  /** In box coordinates, the one place that lies at infinity. */
  farPoint?: Point;
}

/** Where measuring happens: an image in pixels, or the sphere in metres. */
export interface Space {
  distance(from: Position, to: Position): number;
  /** Fills in the edges from `first` up to `end`. */
  sizeEdges(points: readonly Position[], first: number, end: number, sizes: EdgeSizes): void;
  /** Edges' shares carry over between rings that give the same number. */
  datumOf(points: readonly Position[]): number;
  areaOf(sumOfShares: number): number;
  /** On the sphere, a box's x is the longitude and its y the latitude. */
  boxOf(points: readonly Position[], sumOfShares: number): Box;
  /** In box coordinates. */
  fitBounds(ring: Ring): OrientedBox;
  /** A disc that holds the box. For a box that is too wide, a boundless one about `inside`. */
  discAround(box: Box, inside: Position): Disc;
  /** The radius up to which a disc is convex. */
  convexRadius: number;
  /** Adds points along every edge that would bend in a chart over more than `longest`. */
  subdivide(points: readonly Position[], longest: number): readonly Position[];
  chartAround(center: Position): Chart;
  /** A chart for the whole ring that stays the same while a vertex is dragged. */
  chartFor(ring: Ring): Chart;
  /** The maximum distance between an edge of `edgeLength` and a point that was snapped to it. */
  getSnapTolerance(edgeLength: number): number;
}

/** How many points at the start and at the end of a ring an edit has left as they were. */
export interface Unchanged {
  head: number;
  tail: number;
}

/** Where two edges meet. */
export interface Contact {
  at: Point;
  /** 1 if the first passes to the second's left, -1 to its right, and 0 if they touch or graze. */
  side: number;
  /** How far along each edge, from 0 to 1, where one passes through the other. */
  fractions: [number, number];
}

export interface Crossing extends Contact {
  /** The lower index first. */
  edges: [number, number];
}
