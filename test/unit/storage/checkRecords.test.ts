import { checkRecords } from '@/core/storage/checkRecords';
import { withoutHistory } from '@/core/storage/records';

import { createImageSheet, createTestProject, layerOf, rectangle } from '../../support/projects';

function createRecordsWith(path: string, value: unknown) {
  const project = createTestProject(createImageSheet([layerOf(rectangle(0, 0, 10, 10))]));
  const records = JSON.parse(JSON.stringify(withoutHistory(project)));
  const keys = path.split(/[.[\]]+/).filter(Boolean);
  keys.slice(0, -1).reduce((parent, key) => parent[key], records)[keys.at(-1)] = value;
  return records;
}

test.each([
  ['project.name', 7],
  ['project.updatedAt', 'yesterday'],
  ['project.sheets', []],
  ['project.sheets[0].image.widthPx', -1],
  ['project.sheets[0].date', '9 January'],
  ['project.sheets[0].source', 'video'],
  ['project.sheets[0].image.pdfPage', 1.5],
  ['project.sheets[0].image.pageSize', undefined],
  ['project.sheets[0].image.straightening', undefined],
  ['project.sheets[0].image.pixelSize', null],
  ['project.sheets[0].scale', undefined],
  ['project.sheets[0].scale.p2.x', '1'],
  ['project.sheets[0].scale.unit', 'cubit'],
  ['project.sheets[0].scale.metersPerPixel', 1e-60],
  ['project.sheets[0].layers[0].color', 'red'],
  ['project.sheets[0].layers[0].segments', []],
  ['project.sheets[0].layers[0].segments[1].lockedLength', '3'],
  ['project.sheets[0].layers[0].vertices[2].y', NaN],
  ['project.sheets[0].layers[0].vertices[3]', null],
  ['history.past', null],
])('the error for an invalid %s names that field', (path, value) => {
  expect(() => checkRecords(createRecordsWith(path, value))).toThrow(`Invalid ${path}: `);
});
