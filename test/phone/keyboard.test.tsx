import { fireEvent, render, screen, within } from '@testing-library/react-native';
import React from 'react';
import { Dimensions, Keyboard, ScrollView, View } from 'react-native';

import { Dialog } from '@/components/shared/Dialog';
import { TextField } from '@/components/shared/TextField';

const FIELD = { top: 400, height: 100 };
const PORTRAIT = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 844, height: 390 };

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const getScrollView = () => screen.UNSAFE_getByType(ScrollView);

function renderFocusedField(window) {
  Dimensions.set({ window });
  render(
    <Dialog title="Material" onClose={jest.fn()}>
      <TextField label="Price" />
    </Dialog>,
  );
  fireEvent(screen.getByLabelText('Price'), 'focus');
}

function resizeScrollView(height) {
  fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  scrollTo.mockClear();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, FIELD.top, 300, FIELD.height));
});

test('a field that the keyboard would cover is scrolled into view', () => {
  renderFocusedField(PORTRAIT);
  resizeScrollView(300);
  expect(scrollTo.mock.calls).toEqual([[{ y: 200 }]]);
});

test('a field that stays in view is not scrolled', () => {
  renderFocusedField(PORTRAIT);
  resizeScrollView(500);
  expect(scrollTo).not.toHaveBeenCalled();
});

test('a field taller than the scroll view is aligned to its top', () => {
  renderFocusedField(LANDSCAPE);
  resizeScrollView(80);
  expect(scrollTo.mock.calls).toEqual([[{ y: FIELD.top }]]);
});

test("above a landscape keyboard, a dialog's buttons scroll with its fields", () => {
  renderFocusedField(LANDSCAPE);
  expect(within(getScrollView()).getByText('Cancel')).toBeOnTheScreen();
});

test("above a portrait keyboard, a dialog's buttons stay fixed", () => {
  renderFocusedField(PORTRAIT);
  expect(screen.getByText('Cancel')).toBeOnTheScreen();
  expect(within(getScrollView()).queryByText('Cancel')).toBeNull();
});
