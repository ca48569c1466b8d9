import { fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';

import { RenameDialog } from '@/components/modals/RenameDialog';

jest.mock('@expo/vector-icons/MaterialIcons', () => 'MaterialIcons');

const onClose = jest.fn();

const pressSystemBack = () => fireEvent(screen.getByText('Rename'), 'requestClose');
const typeName = () => fireEvent.changeText(screen.getByLabelText('Name'), 'Back lawn');

beforeEach(() => {
  onClose.mockClear();
  render(<RenameDialog title="Rename" name="Lawn" onRename={jest.fn()} onClose={onClose} />);
});

test('Back closes an unedited form', () => {
  pressSystemBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Back, pressed twice, does not close an edited form', () => {
  typeName();
  pressSystemBack();
  pressSystemBack();
  expect(onClose).not.toHaveBeenCalled();
});

test('"Keep editing" returns to the form with its text', () => {
  typeName();
  pressSystemBack();
  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Back lawn');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('"Discard" closes an edited form', () => {
  typeName();
  pressSystemBack();
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});
