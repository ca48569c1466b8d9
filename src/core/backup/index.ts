// Loaded when first needed, which keeps the zip library out of the first web load.
export { createBackupWriter } from './createBackupWriter';
export { readBackup } from './readBackup';
