// These share pdf-lib and the font code. Loaded one by one, the bundler would move what they share
// into the first web load.
export { writePdf } from './writing/writePdf';
export { writeQuote } from './writing/writeQuote';
