import fc from 'fast-check';
import { zipSync } from 'fflate';

import { layersFor } from '@/core/exchange/importedLayers';
import { previewOf } from '@/core/exchange/previewOf';

import { countingIds } from '../../support/baseServices';
import { reading } from '../../support/boundaries';
import { exportedText } from '../../support/exports';
import { layerOf, createMapSheet, places } from '../../support/projects';

const NOTATION = { metric: 'm', imperial: 'ft', leadingUnit: 'm', decimalMark: '.' } as const;

const PROJECT = createMapSheet([
  layerOf(places([45, -93], [45, -92.9], [45.1, -92.9], [45.1, -93])),
  layerOf(places([45.02, -92.98], [45.02, -92.95], [45.05, -92.95]), { role: 'cutout' }),
  layerOf(places([45, -93], [45.2, -93.1]), { role: 'ruler', closed: false }),
]);
const GPX = `<gpx><wpt lat="1" lon="2"><name>Gate</name></wpt><trk><name>Walk</name><trkseg>
  <trkpt lat="45.1" lon="9.1"/><trkpt lat="45.2" lon="9.1"/><trkpt lat="45.2" lon="9.2"/>
  </trkseg></trk></gpx>`;
const CSV = 'name,lat,lng\nA,45.1,9.1\nA,45.2,9.1\nA,45.2,9.2\nA,45.1,9.2';

const FILE_FACTORIES: Record<string, () => Promise<string | Uint8Array>> = {
  GeoJSON: () => exportedText('geojson', PROJECT),
  KML: () => exportedText('kml', PROJECT),
  KMZ: async () => zipSync({ 'doc.kml': Buffer.from(await exportedText('kml', PROJECT)) }),
  GPX: async () => GPX,
  CSV: async () => CSV,
};

const mutations = fc.array(
  fc.record({
    offset: fc.noBias(fc.nat()),
    deleteCount: fc.nat(3),
    insertion: fc.constantFrom('', 'e999', 'NaN', 'null', '&#0;', ...'019-.,; \n\0"<>/[]{}&'),
  }),
  { minLength: 1, maxLength: 3 },
);

test.each(Object.keys(FILE_FACTORIES))(
  'a corrupted %s file gives finite figures or a reason',
  async (format) => {
    const original = Buffer.from(await FILE_FACTORIES[format]());
    await fc.assert(
      fc.asyncProperty(mutations, async (edits) => {
        const bytes = [...original];
        for (const { offset, deleteCount, insertion } of edits) {
          bytes.splice(offset % bytes.length, deleteCount, ...Buffer.from(insertion));
        }
        const { result } = await reading(Uint8Array.from(bytes));
        if (!result.ok) return result.reason !== '' && !result.reason.includes('“undefined”');

        const layers = layersFor(result.value.shapes, [], countingIds());
        const { total, rows } = previewOf(layers, [], NOTATION);
        return !/NaN|Infinity|∞/.test([total, ...rows.map(({ figure }) => figure)].join());
      }),
      { seed: 7, numRuns: 400 },
    );
  },
);
