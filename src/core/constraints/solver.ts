// Loaded on first use, with the matrix library.
export { applyMeasurement } from './applyMeasurement';
export { planMeasurements } from './planMeasurements';
