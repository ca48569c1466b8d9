export type Routes = {
  /** Welcome, or Projects once signed in. */
  Home: undefined;
  NewProject: undefined;
  MapSearch: { name: string };
  SetScale: undefined;
  ScaleRegions: undefined;
  Canvas: undefined;
  Results: undefined;
  Settings: undefined;
};
