import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import React from 'react';

import { recordScreenChange } from '@/components/shared/tapShield/shieldState';
import { useScreenFlow } from '@/hooks/useScreenFlow';
import { palette } from '@/theme';
import type { Routes } from '@/types/navigation.types';

import { CanvasScreen } from './CanvasScreen';
import { HelpScreen } from './HelpScreen';
import { HomeScreen } from './HomeScreen';
import { MapSearchScreen } from './MapSearchScreen';
import { NewProjectScreen } from './NewProjectScreen';
import { OpenFileScreen } from './OpenFileScreen';
import { EditorProvider } from './EditorProvider';
import { QuoteScreen } from './QuoteScreen';
import { ResultsScreen } from './ResultsScreen';
import { ScaleRegionsScreen } from './ScaleRegionsScreen';
import { SetScaleScreen } from './SetScaleScreen';
import { SettingsScreen } from './SettingsScreen';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.navy } };

export const ScreenStack: React.FC = () => {
  const { navigation, initialState, handleStateChange } = useScreenFlow();

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={hideSplash}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ state: recordScreenChange }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="NewProject" component={NewProjectScreen} />
        {/* It shows a dialog at once, which iOS cannot present during a transition. */}
        <Stack.Screen name="OpenFile" component={OpenFileScreen} options={{ animation: 'none' }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        {/* From iOS 26 a swipe anywhere goes back, which would take every rightward stroke. */}
        <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
          <Stack.Screen name="MapSearch" component={MapSearchScreen} />
          <Stack.Group screenLayout={({ children }) => <EditorProvider>{children}</EditorProvider>}>
            <Stack.Screen name="SetScale" component={SetScaleScreen} />
            <Stack.Screen name="ScaleRegions" component={ScaleRegionsScreen} />
            <Stack.Screen name="Canvas" component={CanvasScreen} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="Quote" component={QuoteScreen} />
          </Stack.Group>
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
