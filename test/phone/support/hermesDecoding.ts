// Hermes has no Buffer. Seeing Node's, the decoder would take Expo's UTF-8-only one for Node's too.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});
