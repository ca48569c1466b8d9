import { Asset } from 'expo-asset';

/** The URI of a decoder, font or character map that pdf.js ships, by its path in the package. */
async function locate(path: string): Promise<string> {
  const shipped = require.context(
    '../../../node_modules/pdfjs-dist',
    true,
    /(\.bcmap|\.pfb|\.ttf|jbig2\.wasm|openjpeg\.wasm)$/,
  );
  const asset = await Asset.fromModule(shipped(path)).downloadAsync();
  return asset.localUri ?? asset.uri;
}

type Read = (name: string) => Promise<Uint8Array>;

/** Reads what the PDF jobs ask for: pdf.js's own data by a "./" path, or else a stored file. */
export const withPdfData =
  (readStored: Read, readUri: Read): Read =>
  async (name) =>
    name.startsWith('./') ? readUri(await locate(name)) : readStored(name);
