export interface Point {
  x: number;
  y: number;
}

export interface LatLng {
  lat: number;
  lng: number;
}

/** A stored place: pixels in an image project, degrees in a map project. */
export type Position = Point | LatLng;

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A perspective mapping as a 3 × 3 matrix, row by row. */
export type Homography = readonly number[];

/** All that the editor needs to know about the ground it draws on. */
export interface Surface {
  kind: 'image' | 'map';
  /** False for an image whose scale is not set. Its distances are then in pixels. */
  hasScale: boolean;
  /** The flat plane that is shown, y down: image pixels, or Web Mercator at zoom 0. */
  toPlane(position: Position): Point;
  fromPlane(point: Point): Position;
  /** Metres by the shortest way: a straight line, or a great circle. */
  distance(from: Position, to: Position): number;
  /** The place that lies `distance` along the shortest way from `from` through `towards`. */
  advance(from: Position, towards: Position, distance: number): Position;
}

export interface Camera {
  center: Position;
  /** Screen points per plane unit. On a map this is 2 to the power of the zoom. */
  scale: number;
}

/** A surface as one camera shows it in a frame of a given size. */
export interface Viewport {
  surface: Surface;
  camera: Camera;
  size: Size;
  /** The plane point at the frame's top left corner. */
  origin: Point;
  toScreen(position: Position): Point;
  toWorld(point: Point): Position;
}
