// These share the XML and CSV libraries. Loaded one by one, the bundler would move what they share
// into the first web load.
export { prepareImport } from './preview/prepareImport';
export { readBoundaries } from './reading/readBoundaries';
export { writeCsv } from './writing/writeCsv';
export { writeGeoJson } from './writing/writeGeoJson';
export { writeKml } from './writing/writeKml';
export { writeSvg } from './writing/writeSvg';
