import { MIGRATIONS } from './migrations';
import { expectIntact, UnreadableError } from './UnreadableError';

export const formatVersion = (): number => MIGRATIONS.length + 1;

export function expectKnownVersion(version: number): void {
  expectIntact(Number.isInteger(version) && version >= 1);
  if (version > formatVersion()) throw new UnreadableError('newer');
}

export const upgrade = (records: unknown, version: number): unknown =>
  MIGRATIONS.slice(version - 1).reduce((older, migrate) => migrate(older), records);
