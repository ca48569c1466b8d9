import { focusOn } from '@/core/drawing/editState';
import { measureLayer } from '@/core/measure/measureSheet';
import { applySplit, startSplit, updateSplit } from '@/core/reshaping/splitLayer';
import { getSurface } from '@/core/surfaces/getSurface';

import { countingIds } from '../../support/baseServices';

const newId = countingIds('reshaped');

export const createContext = (sheet) => ({ surface: getSurface(sheet), newId });

export const focusFirstLayer = (sheet) => ({ sheet, focus: focusOn(sheet.layers[0].id) });

export const applyEdits = (sheet, ...edits) =>
  edits.reduce((editState, edit) => edit(editState, createContext(sheet)), focusFirstLayer(sheet));

export const splitFirstLayer = (sheet, target, side = 'left') =>
  applyEdits(sheet, startSplit, updateSplit({ target, side }), applySplit).sheet;

export const listNetAreas = (sheet) =>
  sheet.layers.filter(({ role }) => role === 'area').map((layer) => measureLayer(sheet, layer).net);

export const closeToEach = (values: number[]) => values.map((value) => expect.closeTo(value, 6));
