import { fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Platform } from 'react-native';

import { LengthField } from '@/components/shared/LengthField';
import { TextField } from '@/components/shared/TextField';
import { ServicesContext } from '@/contexts/ServicesContext';

import { baseServices } from '../support/baseServices';

const getKeyboardType = (label: string) => screen.getByLabelText(label).props.keyboardType;

function focusLengthField() {
  render(
    <ServicesContext value={baseServices()}>
      <LengthField value="" unit="ft" onChangeText={() => {}} />
    </ServicesContext>,
  );
  fireEvent(screen.getByLabelText('Length'), 'focus');
}

if (Platform.OS === 'android') {
  test('a length opens on the number pad', () => {
    focusLengthField();
    expect(getKeyboardType('Length')).toBe('numeric');
  });

  test('one button changes to a keyboard with feet and inch marks, and back', () => {
    focusLengthField();
    fireEvent.press(screen.getByRole('button', { name: `abc ' "` }));
    expect(getKeyboardType('Length')).toBe('visible-password');
    fireEvent.press(screen.getByRole('button', { name: '123' }));
    expect(getKeyboardType('Length')).toBe('numeric');
  });

  test('a list of corners gets a keyboard with digits and a line break', () => {
    render(<TextField label="Corners" multiline keyboardType="numbers-and-punctuation" />);
    expect(getKeyboardType('Corners')).toBe('visible-password');
  });
} else {
  test("a length uses iOS's own keyboard of digits and marks, with no extra button", () => {
    focusLengthField();
    expect(getKeyboardType('Length')).toBe('numbers-and-punctuation');
    expect(screen.queryByRole('button')).toBeNull();
  });
}
