import { createTapper, getRelativeError } from '../../support/outlines';
import { renderRaster } from '../../support/rasters';

const GREEN = '#204010';
const PHOTO = { blurSigma: 0.8, noiseSigma: 2, falloff: 0.2 };

async function measureTap(svg: string, x: number, y: number): Promise<number> {
  const paper = '<rect width="800" height="600" fill="#ccc"/>';
  return createTapper(await renderRaster(800, 600, paper + svg, PHOTO))({ x, y }).area;
}

/** A pointed leaflet from (x, y). Its area is ⅔ of `length` × `width`. */
const drawLeaflet = (x: number, y: number, angle: number, length: number, width: number) =>
  `<path d="M0 0Q${length / 2} ${width} ${length} 0Q${length / 2} ${-width} 0 0" fill="${GREEN}"
    transform="translate(${x} ${y}) rotate(${angle})"/>`;

test('a tap on one of three leaflets outlines them all, with their stalk', async () => {
  const leaflets = [95, 180, 265].map((angle) => drawLeaflet(400, 300, angle, 130, 70));
  const stalk = `<path d="M390 300H700M400 290V310" stroke="${GREEN}" stroke-width="6"/>`;
  const area = await measureTap(stalk + leaflets.join(''), 335, 300);
  expect(getRelativeError(area, 2 * 130 * 70 + 300 * 6)).toBeLessThan(0.02);
});

test('the narrow gaps of a pinnate leaf are not taken for the walls of a room', async () => {
  const leaflets = [200, 280, 360, 440, 520, 600].flatMap((x) =>
    [90, 270].map((angle) => drawLeaflet(x, 300, angle, 170, 74)),
  );
  const stalk = `<path d="M120 300H640" stroke="${GREEN}" stroke-width="8"/>`;
  const area = await measureTap(stalk + leaflets.join(''), 360, 255);
  expect(getRelativeError(area, 8 * 170 * 74 + 520 * 8)).toBeLessThan(0.02);
});

test('a soft shadow that is darker than half of the leaf is left out', async () => {
  const svg = `<filter id="soft" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="14"/></filter>
    <ellipse cx="440" cy="340" rx="180" ry="110" fill="#484848" filter="url(#soft)"/>
    <ellipse cx="400" cy="300" rx="180" ry="110" fill="#182410"/>`;
  expect(getRelativeError(await measureTap(svg, 400, 300), Math.PI * 180 * 110)).toBeLessThan(0.02);
});

test('a margin that fades to a pale colour is part of the leaf', async () => {
  const svg = `<linearGradient id="pale"><stop offset="0.6" stop-color="${GREEN}"/><stop offset="1" stop-color="#687060"/></linearGradient>
    <ellipse cx="400" cy="300" rx="180" ry="110" fill="url(#pale)"/>`;
  expect(getRelativeError(await measureTap(svg, 400, 300), Math.PI * 180 * 110)).toBeLessThan(0.01);
});

test('two large discs that touch are separate objects', async () => {
  const discs = [280, 518].map((x) => `<circle cx="${x}" cy="300" r="120" fill="${GREEN}"/>`);
  expect(
    getRelativeError(await measureTap(discs.join(''), 280, 300), Math.PI * 120 ** 2),
  ).toBeLessThan(0.01);
});

test('a tap on a patch of light outlines the leaf around it', async () => {
  const svg = `<ellipse cx="400" cy="300" rx="300" ry="160" fill="#407020"/>
    <circle cx="260" cy="300" r="30" fill="#70a030"/>`;
  expect(getRelativeError(await measureTap(svg, 260, 300), Math.PI * 300 * 160)).toBeLessThan(0.01);
});

test('a tap on a brown lesion outlines the lesion', async () => {
  const svg = `<ellipse cx="400" cy="300" rx="300" ry="160" fill="#407020"/>
    <circle cx="260" cy="300" r="30" fill="#904818"/>`;
  expect(getRelativeError(await measureTap(svg, 260, 300), Math.PI * 30 ** 2)).toBeLessThan(0.01);
});

test('a faint wound is outlined, not the foot that stands out more', async () => {
  const svg = `<rect width="800" height="600" fill="#102050"/>
    <g fill="#e0a890"><ellipse cx="400" cy="280" rx="200" ry="270"/><rect x="320" y="400" width="160" height="200"/></g>
    <circle cx="400" cy="300" r="50" fill="#d89884"/>`;
  expect(getRelativeError(await measureTap(svg, 400, 300), Math.PI * 50 ** 2)).toBeLessThan(0.02);
});

test('a wound is outlined without the reddened skin around it', async () => {
  const svg = `<rect width="800" height="600" fill="#e8c0a8"/>
    <radialGradient id="flush"><stop offset="0.6" stop-color="#c06860"/><stop offset="1" stop-color="#e8c0a8"/></radialGradient>
    <circle cx="400" cy="300" r="130" fill="url(#flush)"/><circle cx="400" cy="300" r="60" fill="#901818"/>`;
  expect(getRelativeError(await measureTap(svg, 400, 300), Math.PI * 60 ** 2)).toBeLessThan(0.02);
});

test('a sunlit end is part of the leaf, though it is nearly as bright as the paper', async () => {
  const svg = `<linearGradient id="lit"><stop offset="0.6" stop-color="${GREEN}"/><stop offset="0.95" stop-color="#98b080"/></linearGradient>
    <ellipse cx="400" cy="300" rx="240" ry="110" fill="url(#lit)"/>`;
  expect(getRelativeError(await measureTap(svg, 360, 300), Math.PI * 240 * 110)).toBeLessThan(0.01);
});

test('the lines of squared paper are not taken for stalks', async () => {
  const lines = Array.from(
    { length: 11 },
    (_, line) => `M${200 + 40 * line} 100v400M200 ${100 + 40 * line}h400`,
  );
  const svg = `<path d="${lines.join('')}" stroke="#777" stroke-width="2"/><circle cx="400" cy="300" r="70" fill="${GREEN}"/>`;
  expect(getRelativeError(await measureTap(svg, 410, 310), Math.PI * 70 ** 2)).toBeLessThan(0.02);
});

test('a faint joint separates two tiles', async () => {
  const svg =
    '<rect x="200" y="200" width="300" height="200" fill="#444"/><path d="M350 200v200" stroke="#808080" stroke-width="4"/>';
  expect(getRelativeError(await measureTap(svg, 280, 300), 150 * 200)).toBeLessThan(0.02);
});

test('a small disc that touches a large one is left out', async () => {
  const svg =
    '<g fill="#444"><circle cx="300" cy="300" r="100"/><circle cx="426" cy="300" r="28"/></g>';
  expect(getRelativeError(await measureTap(svg, 300, 300), Math.PI * 100 ** 2)).toBeLessThan(0.01);
});
