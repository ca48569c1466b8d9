import type { TextStyle } from 'react-native';

export const palette = {
  navy: '#023047',
  deepNavy: '#011E2D',
  selection: '#219DBB',
  selectionWash: 'rgba(33, 157, 187, 0.3)',
  selectionOnPaper: '#DDF0F5',
  sky: '#8DC9E5',
  action: '#FFB603',
  warning: '#FA8400',
  paper: '#FAFAF8',
  hairline: '#E7E7E7',
  white: '#FFFFFF',
  grey: '#52626B',
  errorOnNavy: '#FFA8A0',
  errorOnPaper: '#B3261E',
  successOnNavy: '#7BDCA0',
  successOnPaper: '#1B6E3C',
  card: 'rgba(255, 255, 255, 0.1)',
  cardBorder: 'rgba(255, 255, 255, 0.15)',
  outline: 'rgba(255, 255, 255, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  overStage: 'rgba(2, 48, 71, 0.9)',
  stage: '#D5DDE1',
} as const;

export const fonts = {
  regular: 'RobotoSlab_400Regular',
  medium: 'RobotoSlab_500Medium',
  bold: 'RobotoSlab_700Bold',
} as const;

export const typeScale = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const metrics = {
  radius: 8,
  gap: 12,
  padding: 16,
  target: 44,
  controlHeight: 50,
  formWidth: 400,
  dialogWidth: 442,
  pageWidth: 640,
  sidePanelWidth: 320,
} as const;

/** How shapes are drawn, in screen points: on the stage, on the map and in exports. */
export const shapeStyle = {
  lineWidth: 3,
  fillOpacity: 0.25,
  /** Light enough that the picture or the map shows through. */
  stageFillOpacity: 0.12,
  vertexRadius: 6,
  smallVertexRadius: 2,
  vertexRing: 2,
} as const;

export const effects = {
  floating: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.25)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
} as const;
