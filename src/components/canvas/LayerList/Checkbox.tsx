import React from 'react';

import { IconButton } from '@/components/shared/IconButton';
import { palette } from '@/theme';

const ICONS = {
  true: 'check-box',
  false: 'check-box-outline-blank',
  mixed: 'indeterminate-check-box',
} as const;

interface CheckboxProps {
  label: string;
  checked: boolean | 'mixed';
  onChange: (isChecked: boolean) => void;
}

export const Checkbox: React.FC<CheckboxProps> = ({ label, checked, onChange }) => (
  <IconButton
    role="checkbox"
    aria-checked={checked}
    label={label}
    icon={ICONS[`${checked}`]}
    color={checked ? palette.navy : palette.grey}
    onPress={() => onChange(checked !== true)}
  />
);
