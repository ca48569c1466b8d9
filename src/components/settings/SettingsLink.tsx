import React from 'react';
import type { ViewProps } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export const SettingsLink: React.FC<Pick<ViewProps, 'style'>> = ({ style }) => {
  const navigation = useAppNavigation();
  return (
    <IconButton
      label="Settings"
      icon="settings"
      onPress={() => navigation.navigate('Settings')}
      style={style}
    />
  );
};
