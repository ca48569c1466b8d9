export type BasemapServices = object;
