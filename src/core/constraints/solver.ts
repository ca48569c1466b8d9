// The entry point of the code that loads on first use.
export { applyMeasurement } from './applyMeasurement';
export { planMeasurements } from './planMeasurements';
