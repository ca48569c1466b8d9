import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export type Env = Record<string, string | undefined>;

/** The settings in `.env`, overruled by the shell's. An empty one counts as not set. */
export function readEnv(): Env {
  const file = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  const entries = [...Object.entries(file), ...Object.entries(process.env)];
  return Object.fromEntries(entries.filter(([, value]) => value));
}
