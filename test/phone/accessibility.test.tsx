import { fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { AccessibilityInfo, PixelRatio, StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { MenuRow } from '@/components/shared/MenuRow';
import { Notice } from '@/components/shared/Notice';
import { TextField } from '@/components/shared/TextField';
import { StageLayout } from '@/components/stage/StageLayout';
import { notify } from '@/controllers/toasts/notify';

jest.mock('@expo/vector-icons/MaterialIcons', () => 'MaterialIcons');

describe('with a screen reader', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  beforeEach(() => announce.mockClear());

  test('a toast is spoken', () => {
    notify('Close the current shape first');
    expect(announce.mock.calls).toEqual([['Close the current shape first']]);
  });

  test('a notice is spoken', () => {
    render(<Notice title="This file can't be used" detail="It is over 50 MB." />);
    expect(announce.mock.calls).toEqual([["This file can't be used. It is over 50 MB."]]);
  });

  test('a field error is spoken once while typing continues', () => {
    render(<TextField label="Length" value="x" error="Type a number" />);
    screen.rerender(<TextField label="Length" value="xy" error="Type a number" />);
    expect(announce.mock.calls).toEqual([['Type a number']]);
  });

  test("a menu row's detail is its hint", () => {
    render(<MenuRow label="Sign out" detail="kim@example.com" icon="logout" onPress={jest.fn()} />);
    expect(screen.getByHintText('kim@example.com')).toHaveAccessibleName('Sign out');
  });

  test('the escape gesture closes a dialog', () => {
    const onClose = jest.fn();
    render(<Dialog title="Export" onClose={onClose} />);
    fireEvent(screen.getByText('Export'), 'accessibilityEscape');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('with system text at 200%', () => {
  beforeEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2));

  const renderBelowStage = (panel) =>
    render(<StageLayout above={null} stage={null} below={panel} />);

  test('text beside a stage is limited to 130%', () => {
    renderBelowStage(<AppText>2 m²</AppText>);
    expect(screen.getByText('2 m²')).toHaveProp('maxFontSizeMultiplier', 1.3);
  });

  test('limited text has no line height, which Android would scale past the limit', () => {
    renderBelowStage(<AppText>2 m²</AppText>);
    expect(StyleSheet.flatten(screen.getByText('2 m²').props.style).lineHeight).toBeUndefined();
  });

  test('a dialog opened from a stage scales to 200%', () => {
    renderBelowStage(<Dialog title="Export" onClose={jest.fn()} />);
    expect(screen.getByText('Export')).toHaveProp('maxFontSizeMultiplier', 2);
  });
});
