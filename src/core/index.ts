export { measureOnSphere } from './measure/measureOnSphere';
export { parseCoordinates } from './parsing/parseCoordinates';
export { parseLength } from './parsing/parseLength';
