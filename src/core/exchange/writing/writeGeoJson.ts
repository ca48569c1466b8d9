import type { Writer } from '@/types/exchange.types';
import type { Steps } from '@/types/tasks.types';

import { RECIPE_PROPERTY } from '../recipe';
import { writeBatches, type WriteText } from './streamText';
import { writeFeatureFiles, type FeatureFormat } from './writeFeatureFiles';

type Coordinates = readonly (number | Coordinates)[];

function* writeCoordinates(write: WriteText, coordinates: Coordinates): Steps {
  const [first] = coordinates;
  const isListOfLines = Array.isArray(first) && Array.isArray(first[0]);
  write('[');
  if (isListOfLines) {
    for (let index = 0; index < coordinates.length; index++) {
      if (index > 0) write(',');
      yield* writeCoordinates(write, coordinates[index] as Coordinates);
    }
  } else {
    yield* writeBatches(write, coordinates, ',', (batch) => JSON.stringify(batch).slice(1, -1));
  }
  write(']');
}

const GEOJSON: FeatureFormat = {
  formatHeader: (name) =>
    `{"type":"FeatureCollection","name":${JSON.stringify(name)},"features":[\n`,
  *writeFeature(write, { properties, geometry }, recipeJson) {
    const propertiesJson = JSON.stringify({ ...properties, [RECIPE_PROPERTY]: recipeJson });
    write(`{"type":"Feature","properties":${propertiesJson},"geometry":`);
    if (geometry && 'coordinates' in geometry) {
      write(`{"type":"${geometry.type}","coordinates":`);
      yield* writeCoordinates(write, geometry.coordinates);
      write('}}');
    } else {
      write('null}');
    }
  },
  separator: ',\n',
  footer: '\n]}\n',
};

export const writeGeoJson: Writer = (job) => writeFeatureFiles(job, GEOJSON);
