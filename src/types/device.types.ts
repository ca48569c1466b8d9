import type { Point } from './geometry.types';
import type { Signal } from './signal.types';
import type { DecimalMark, UnitSystem } from './units.types';

export interface XyzTileSettings {
  /** With `{z}`, `{x}` and `{y}`. */
  url: string;
  credit: string;
  maxZoom: number;
}

/** The settings that `app.config.ts` bakes into a build. One that is not set is empty. */
export interface AppExtra {
  apiUrl: string;
  tilesUrl: string;
  tileKeys: { ios: string; android: string; web: string };
  androidCertSha1: string;
  /** Replaces Google's imagery. */
  xyzTiles?: XyzTileSettings;
  /** The bundle id, the Android package and the link scheme. */
  appId: string;
}

export type Shortcut = 'undo' | 'redo' | 'confirm' | 'delete' | 'cancel';

export interface Device {
  extra: AppExtra;
  decimalMark: DecimalMark;
  /** The ISO 4217 code for the device's region. */
  currency: string;
  /** The system that is usual in the device's region. */
  unitSystem: UnitSystem;
  online: Signal<boolean>;
  newId(): string;
  now(): Date;
  hapticTick(): void;
  /** Null in a browser, which has no link to its settings. */
  openSystemSettings: (() => Promise<void>) | null;
  /** Only where there is a keyboard. Returns the way to stop listening. */
  onShortcut?(listener: (shortcut: Shortcut) => void): () => void;
  /** `goBack` says whether the app had a screen to go back to. Returns the way to stop listening. */
  onBrowserBack?(goBack: () => boolean): () => void;
  /** Takes sideways swipes over from the browser, and leaves it scrolling and taps. */
  claimSideSwipes?(view: unknown): void;
  /** Takes a view's gestures over from the browser, and reports its wheel as a zoom. */
  claimGestures?(view: unknown, onZoom: (point: Point, zoom: number) => void): void;
}
