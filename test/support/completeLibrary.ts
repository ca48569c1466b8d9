import { shapeThrough } from '@/core/drawing/layers';
import { addImportedLayers } from '@/core/exchange/importedLayers';
import { saveMaterial } from '@/core/materials/materialEdits';
import { scaleFromLine } from '@/core/scale/scaleFromLine';
import { withStraightened } from '@/core/straighten/swapPicture';
import { editProject, editSheet, undo } from '@/store/editor/editProject';
import { mapViewMoved, projectOpened } from '@/store/editor/editorSlice';

import { countingIds } from './baseServices';
import type { Launch } from './launch';
import {
  createGridSheet,
  createImageSheet,
  createMapSheet,
  createTestProject,
  layerOf,
  places,
  points,
  rectangle,
} from './projects';

const SCREED = {
  id: 'screed',
  name: 'Screed',
  wastePercent: 10,
  depth: 0.05,
  unit: 'm³',
  packSize: 0.5,
  price: 80,
} as const;

const MEASURED_MATERIALS = [
  ['m', { kind: 'length' }],
  ['m²', { kind: 'wall', height: 2.4 }],
  ['each', { kind: 'spacing', spacing: 0.3, basis: 'area' }],
  ['L', { kind: 'rate', rate: 12, rateUnit: 'm²/L', coats: 2, height: 2.4 }],
  ['each', { kind: 'count', count: 2 }],
].map(([unit, measure]) => ({ ...SCREED, id: measure.kind, depth: null, unit, measure }));

const QUOTE = {
  client: 'Jo Müller\n1 Farm Road',
  reference: 'Q-12',
  notes: 'Valid for 30 days',
  tax: { name: 'VAT', percent: 20 },
  extraLines: [{ id: 'labour', name: 'Labour', quantity: 1.5, price: 200 }],
  photos: [{ localUri: 'site.jpeg', widthPx: 800, heightPx: 600, caption: 'Gate' }],
};

/** Each file holds its own name, so that a test can identify it after a restore renames it. */
const writeFile = (app: Launch, name: string) =>
  app.files.write(name, new TextEncoder().encode(name));

function openNewProject(app: Launch, sheet, fields) {
  app.dispatch(projectOpened({ project: createTestProject(sheet, { ownerId: 'ann', ...fields }) }));
}

async function openPdfPage(app: Launch, id: string, pdfPage: number, metersPerPixel) {
  const sheet = createImageSheet([], metersPerPixel);
  const image = {
    ...sheet.image,
    localUri: `page-${pdfPage}.png`,
    mime: 'pdf',
    pdfPage,
    pdfUri: 'house.pdf',
    pageSize: { width: 0.42, height: 0.42 },
  };
  openNewProject(app, { ...sheet, image }, { id, name: `Haus Müller, page ${pdfPage}` });
  await writeFile(app, image.localUri);
  await writeFile(app, image.pdfUri);
}

async function savePlan(app: Launch) {
  await openPdfPage(app, 'plan', 1, 0.01);
  const room = layerOf(rectangle(0, 0, 1000, 1000), { name: 'Room' });
  room.segments[0].lockedLength = 10;
  const bayCorners = points([0, 1000], [100, 1000], [200, 1000]);
  const bayControls = [undefined, undefined, { x: 100, y: 1200 }];
  const layers = [
    room,
    layerOf(rectangle(100, 100, 400, 400), { name: 'Stairs', role: 'cutout', cutFromId: room.id }),
    layerOf([], { name: 'Bay', ...shapeThrough(bayCorners, true, countingIds(), bayControls) }),
    layerOf(rectangle(1000, 0, 1200, 100), {
      name: 'Porch',
      takenOutOfIds: [room.id],
      slope: 0.5,
      visible: false,
      detection: { seed: { x: 1100, y: 50 }, sensitivity: 60, printedArea: 2, isCutByBorder: true },
    }),
    layerOf(points([0, 0], [300, 400]), {
      name: 'Diagonal',
      role: 'ruler',
      closed: false,
      width: 1.2,
    }),
    layerOf(points([1100, 500], [1100, 700]), { name: 'Unfinished', closed: false }),
  ];
  app.edit(() => ({ layers }));
  app.dispatch(editProject(saveMaterial(SCREED, new Set([room.id]))));
  app.dispatch(editProject((project) => ({ ...project, metricUnit: 'cm', imperialUnit: 'yd' })));
  app.edit((sheet) => ({ layers: sheet.layers.slice(0, 1) }));
  app.dispatch(undo());
  await app.close();
}

async function savePhoto(app: Launch) {
  const sheet = createImageSheet([], 0.02);
  const image = {
    ...sheet.image,
    localUri: 'photo.jpeg',
    mime: 'tiff',
    reduction: 2,
    pixelSize: { metres: 0.0254 / 300, kind: 'resolution' },
    displayGain: 2,
  };
  openNewProject(app, { ...sheet, image }, { id: 'photo', name: 'Patio 🌿' });
  await writeFile(app, image.localUri);
  const warp = { width: 900, height: 800, fromOriginal: [1, 0.1, 0, 0, 1, 0, 0, 0.0001, 1] };
  const corners = rectangle(0, 0, 100, 50);
  const scale = {
    ...scaleFromLine('straighten', corners, 1, 'm'),
    rectangle: {
      corners,
      kind: 'Other size',
      width: '1',
      height: '50 cm',
      unit: 'm',
      isSwapped: false,
    },
  };
  for (const localUri of ['straightened-1.jpeg', 'straightened-2.jpeg']) {
    await writeFile(app, localUri);
    app.dispatch(editSheet(withStraightened({ warp, scale }, localUri)));
  }
  app.edit(() => ({ layers: [layerOf(rectangle(0, 0, 200, 100))] }));
  await app.close();
}

async function saveField(app: Launch) {
  openNewProject(app, createMapSheet(), { id: 'field', name: 'North field' });
  const corners = places([45, -93], [45, -92.999], [45.001, -92.999], [45.001, -93]);
  app.dispatch(editSheet(addImportedLayers([layerOf(corners)])));
  const address = { query: 'farm', formattedAddress: '1 Farm Road' };
  app.dispatch(mapViewMoved({ centerLat: 45, centerLng: -93, zoom: 16.5, ...address }));
  await app.close();
}

async function saveGrid(app: Launch) {
  const sheet = { ...createGridSheet(), grid: { unit: 'ft' } };
  openNewProject(app, sheet, { id: 'grid', name: 'Taped plot' });
  const layer = layerOf(rectangle(0, 0, 400, 300));
  const [a, b, c] = layer.vertices.map(({ id }) => id);
  layer.constraints = [
    { kind: 'diagonal', vertexIds: [a, c], value: 5 },
    { kind: 'angle', vertexIds: [a, b, c], value: Math.PI / 2 },
  ];
  layer.sketch = { points: rectangle(0, 0, 5, 3), checksum: 14 };
  layer.materialIds = MEASURED_MATERIALS.map(({ id }) => id);
  layer.omissions = [{ materialId: 'length', sides: [{ fromId: a, toId: b }], length: 0.9 }];
  await writeFile(app, 'site.jpeg');
  const pricing = { materials: MEASURED_MATERIALS, currency: 'GBP', quote: QUOTE };
  app.dispatch(editProject((project) => ({ ...project, ...pricing })));
  app.edit(() => ({ layers: [layer] }));
  await app.close();
}

/** 2 m² at the sheet's scale, 1 m² in a scale region, and 10 m² on a second sheet. */
async function saveHouse(app: Launch) {
  const detailScale = { ...scaleFromLine('line', points([0, 0], [200, 0]), 1, 'm'), text: '1 m' };
  const sheet = {
    ...createImageSheet([
      layerOf(rectangle(0, 0, 200, 100), { groupId: 'tiled' }),
      layerOf(rectangle(700, 700, 900, 900)),
    ]),
    name: 'Ground floor',
    date: '2027-01-02',
    fileName: 'ground.png',
    thumbnailUri: 'thumbnail.jpeg',
    ignoresOtherScales: true,
    scaleRegions: [
      { id: 'detail', box: { minX: 600, minY: 600, maxX: 1200, maxY: 1200 }, scale: detailScale },
    ],
  };
  const groups = [{ id: 'tiled', name: 'Tiled' }];
  openNewProject(app, sheet, { id: 'house', name: 'House', groups, leadingSystem: 'imperial' });
  await writeFile(app, sheet.image.localUri);
  await writeFile(app, sheet.thumbnailUri);

  // With over 64 vertices, a move is stored as deltas.
  const baseCorners = Array.from({ length: 101 }, (_, index) => ({ x: index * 10, y: 0 }));
  const attic = layerOf([...baseCorners, { x: 0, y: 200 }], { groupId: 'tiled' });
  const movedVertices = attic.vertices.map((vertex) => ({ ...vertex, x: vertex.x + 12.3 }));
  const atticSheet = { ...createGridSheet(), name: 'Attic' };
  for (const layer of [attic, { ...attic, vertices: movedVertices }]) {
    app.dispatch(
      editProject((project) => ({
        ...project,
        sheets: [sheet, { ...atticSheet, layers: [layer] }],
      })),
    );
  }
  await app.close();
}

export const PROJECT_IDS = ['plan', 'sibling', 'photo', 'field', 'grid', 'house'];

/** Saves the projects of `PROJECT_IDS`, which together use every field of the data model. */
export async function saveCompleteLibrary(app: Launch) {
  await savePlan(app);
  await openPdfPage(app, 'sibling', 2, null);
  await app.close();
  await savePhoto(app);
  await saveField(app);
  await saveGrid(app);
  await saveHouse(app);
}
