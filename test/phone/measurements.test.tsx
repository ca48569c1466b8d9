import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { launchApp, pressButton } from './support/phoneApp';

async function openGrid() {
  launchApp();
  await pressButton('Start trial');
  await pressButton('Measurements');
  const layout = { x: 0, y: 0, width: 390, height: 500 };
  fireEvent(await screen.findByTestId('stage'), 'layout', { nativeEvent: { layout } });
  await screen.findByText(/^1 square/);
}

async function typeRightTriangle() {
  await pressButton('Type lengths');
  for (const [digits, direction] of [
    ['4 m', 'Right'],
    ['3 m', 'Down'],
  ]) {
    fireEvent.changeText(screen.getByLabelText('Length'), digits);
    await pressButton(direction);
  }
}

test('typed sides and Close give an area', async () => {
  await openGrid();
  await typeRightTriangle();
  await pressButton('Close');
  expect(screen.getByTestId('layer-area')).toHaveTextContent(/64\.58 ft²/);
});

test('a direction does not dismiss the keyboard', async () => {
  await openGrid();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await typeRightTriangle();
  expect(dismiss).not.toHaveBeenCalled();
});

test('a deed is added to the grid', async () => {
  await openGrid();
  await pressButton('Deed or site grid');
  fireEvent.changeText(
    screen.getByLabelText('Calls or points'),
    'N30E 150, S60E 100, S30W 150, N60W 100',
  );
  await pressButton('Preview');
  await pressButton('Add to grid');
  expect(screen.getByTestId('layer-area')).toHaveTextContent(/15,000 ft²/);
});
