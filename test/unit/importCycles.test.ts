import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// ESLint's import/no-cycle skips `import type`, which is all that the files in src/types use.

const SOURCE_ROOT = path.resolve(__dirname, '../../src');

function listImports(file: string): string[] {
  const specifiers = readFileSync(path.join(SOURCE_ROOT, file), 'utf8').matchAll(
    / from '(@\/|\.)([^']+)'/g,
  );
  return [...specifiers]
    .map(([, prefix, rest]) =>
      prefix === '.' ? path.join(path.dirname(file), `.${rest}`) : path.normalize(rest),
    )
    .flatMap((stem) => [`${stem}.ts`, path.join(stem, 'index.ts')])
    .filter((candidate) => existsSync(path.join(SOURCE_ROOT, candidate)));
}

function findCycles(folder: string): string[] {
  const cycles: string[] = [];
  const visited = new Set<string>();
  function visit(file: string, ancestors: string[]) {
    if (ancestors.includes(file))
      cycles.push([...ancestors.slice(ancestors.indexOf(file)), file].join(' → '));
    if (visited.has(file)) return;
    visited.add(file);
    for (const imported of listImports(file)) visit(imported, [...ancestors, file]);
  }
  for (const name of readdirSync(path.join(SOURCE_ROOT, folder), {
    recursive: true,
    encoding: 'utf8',
  })) {
    if (name.endsWith('.ts')) visit(path.join(folder, name), []);
  }
  return cycles;
}

test.each(['types', 'core'])('src/%s has no import cycle', (folder) => {
  expect(findCycles(folder)).toEqual([]);
});
