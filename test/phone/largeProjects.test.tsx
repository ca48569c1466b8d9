import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';

import { CutFromChoice } from '@/components/canvas/LayerStrip/CutFromChoice';
import { EditStateContext } from '@/contexts/EditorContext';
import { editProject } from '@/store/editor/editProject';
import { toolChosen } from '@/store/editor/editorSlice';

import { createStripSheet } from '../support/largeSheets';
import { createImageSheet, layerOf, rectangle } from '../support/projects';
import { ANN, renderAppWithProject, waitForText } from './support/storageApp';

test('a cut-out over 500 layers renders only the first of them as choices', () => {
  const areas = Array.from({ length: 500 }, () => layerOf(rectangle(0, 0, 10, 10)));
  const cutout = layerOf(rectangle(2, 2, 4, 4), { role: 'cutout' });
  render(
    <EditStateContext value={{ sheet: createImageSheet([...areas, cutout]) }}>
      <CutFromChoice cutout={cutout} value={null} onChange={() => {}} />
    </EditStateContext>,
  );
  expect(screen.getAllByRole('radio')).toHaveLength(10);
});

async function renderLargeProject() {
  const { store } = await renderAppWithProject(ANN);
  const addStrips = (project) => ({
    ...project,
    sheets: [...project.sheets, createStripSheet(300)],
  });
  act(() => void store.dispatch(editProject(addStrips)));
  return store;
}

test('the material panel shows progress while it measures, and then its total', async () => {
  const store = await renderLargeProject();
  act(() => void store.dispatch(toolChosen('material')));
  expect(screen.getByText('Measuring…')).toBeOnTheScreen();
  expect(await waitForText('Total cost')).toHaveLength(1);
});

test('Results shows progress while it measures a large sheet, and then its figures', async () => {
  await renderLargeProject();
  fireEvent.press(screen.getByRole('button', { name: /Results/ }));
  expect(screen.getByText('Measuring…')).toBeOnTheScreen();
  expect(await waitForText('300,000 m²')).not.toHaveLength(0);
});
