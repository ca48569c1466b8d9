export const INK = {
  navy: '#023047',
  selection: '#219DBB',
  sky: '#8DC9E5',
  action: '#FFB603',
  warning: '#FA8400',
  error: '#FFA8A0',
  danger: '#B3261E',
} as const;

export const FONT_STACK = "'Roboto Slab', Rockwell, Georgia, serif";
export const FONT_WEIGHTS = [400, 500, 700];

export const fontFile = (weight: number): string => `roboto-slab-latin-${weight}-normal.woff2`;

const fontFace = (weight: number): string => `@font-face {
  font-family: 'Roboto Slab'; font-weight: ${weight}; font-display: swap;
  src: url(${fontFile(weight)}) format('woff2');
}`;

export const STYLE_SHEET = `${FONT_WEIGHTS.map(fontFace).join('\n')}
* { box-sizing: border-box; margin: 0; }
html { color-scheme: dark; background: ${INK.navy}; color: white; font: 100%/1.4 ${FONT_STACK}; }
body { display: grid; gap: 24px; max-width: 440px; margin: auto; padding: 24px 20px; }
header { display: flex; align-items: center; gap: 8px; font-size: 1.125rem; font-weight: 500; }
main, form { display: grid; gap: 12px; overflow-wrap: anywhere; }
footer { display: flex; justify-content: center; font-size: 0.875rem; }
footer a { padding: 13px; }
h1 { font-size: 1.5rem; }
h2 { margin-top: 12px; font-size: 1.125rem; }
h2, strong, button { font-weight: 500; }
a, label, .quiet { color: ${INK.sky}; }
label, .quiet { font-size: 0.875rem; }
label { margin: 8px 0 -6px; }
input, button {
  width: 100%; min-height: 50px; padding: 0 16px; color: white;
  font-family: inherit; font-size: inherit;
  border: 1px solid rgb(255 255 255 / 45%); border-radius: 8px; background: none;
}
input, .card { background: rgb(255 255 255 / 10%); }
#code { font-size: 1.5rem; letter-spacing: 0.3em; text-align: center; }
:focus-visible { outline: 2px solid ${INK.sky}; outline-offset: 2px; }
input:focus-visible { outline-offset: -2px; }
input[aria-invalid='true'] { border-color: ${INK.error}; outline-color: ${INK.error}; }
button { cursor: pointer; }
button:active { opacity: 0.7; }
.main { color: ${INK.navy}; background: ${INK.action}; border: none; }
.danger { background: ${INK.danger}; border: none; }
.pair { grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr)); }
.card { padding: 16px; border: 1px solid rgb(255 255 255 / 15%); border-radius: 8px; }
#problem { color: ${INK.error}; }
`;

export const BRAND_MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 50 50">
  <marker id="corner" overflow="visible" markerUnits="userSpaceOnUse">
    <circle r="3" fill="${INK.warning}" stroke="white" stroke-width="1.4"/>
  </marker>
  <path d="M6 38 11 10 33 5Q50 14 45 33L30 45Z" fill="${INK.selection}" fill-opacity="0.55"
    stroke="${INK.action}" stroke-width="2.2" marker-mid="url(#corner)" marker-end="url(#corner)"/>
</svg>`;
