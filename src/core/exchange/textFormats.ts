// These share the XML and CSV libraries. Loaded one by one, the bundler would move what they share
// into the first web load.
export { describeClosure, describeOutline } from '../survey/describeSurvey';
export { readSurvey } from '../survey/readSurvey';
export { prepareImport } from './preview/prepareImport';
export { decodeText } from './reading/formats/readText';
export { isBinaryText, readBoundaries } from './reading/readBoundaries';
export { writeCsv } from './writing/writeCsv';
export { writeGeoJson } from './writing/writeGeoJson';
export { writeKml } from './writing/writeKml';
export { writeQuantitiesCsv } from './writing/writeQuantitiesCsv';
export { writeSvg } from './writing/writeSvg';
