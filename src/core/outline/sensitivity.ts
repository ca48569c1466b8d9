export const SENSITIVITY = { least: 0, usual: 50, most: 100 } as const;
