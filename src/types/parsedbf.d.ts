declare module 'parsedbf' {
  export default function parseDbf(table: DataView, encoding?: string): Record<string, unknown>[];
}
