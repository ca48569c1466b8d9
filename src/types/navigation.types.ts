import type { IncomingFile } from './files.types';

export type Routes = {
  /** Welcome, or Projects once signed in. */
  Home: undefined;
  NewProject: undefined;
  OpenFile: IncomingFile;
  MapSearch: { name: string };
  SetScale: undefined;
  ScaleRegions: undefined;
  Canvas: undefined;
  Results: undefined;
  Quote: undefined;
  Settings: undefined;
  Help: undefined;
};
