/* eslint-disable @typescript-eslint/no-require-imports -- getComponent defers a screen's modules past start-up. */
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import React from 'react';

import { recordScreenChange } from '@/components/shared/tapShield/shieldState';
import { useScreenFlow } from '@/hooks/useScreenFlow';
import { palette } from '@/theme';
import type { Routes } from '@/types/navigation.types';

import { HomeScreen } from './HomeScreen';
import { EditorProvider } from './EditorProvider';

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
        <Stack.Screen
          name="NewProject"
          getComponent={() => require('./NewProjectScreen').NewProjectScreen}
        />
        {/* It shows a dialog at once, which iOS cannot present during a transition. */}
        <Stack.Screen
          name="OpenFile"
          getComponent={() => require('./OpenFileScreen').OpenFileScreen}
          options={{ animation: 'none' }}
        />
        <Stack.Screen
          name="Settings"
          getComponent={() => require('./SettingsScreen').SettingsScreen}
        />
        <Stack.Screen name="Help" getComponent={() => require('./HelpScreen').HelpScreen} />
        {/* From iOS 26 a swipe anywhere goes back, which would take every rightward stroke. */}
        <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
          <Stack.Screen
            name="MapSearch"
            getComponent={() => require('./MapSearchScreen').MapSearchScreen}
          />
          <Stack.Group screenLayout={({ children }) => <EditorProvider>{children}</EditorProvider>}>
            <Stack.Screen
              name="SetScale"
              getComponent={() => require('./SetScaleScreen').SetScaleScreen}
            />
            <Stack.Screen
              name="ScaleRegions"
              getComponent={() => require('./ScaleRegionsScreen').ScaleRegionsScreen}
            />
            <Stack.Screen
              name="Canvas"
              getComponent={() => require('./CanvasScreen').CanvasScreen}
            />
            <Stack.Screen
              name="Results"
              getComponent={() => require('./ResultsScreen').ResultsScreen}
            />
            <Stack.Screen name="Quote" getComponent={() => require('./QuoteScreen').QuoteScreen} />
          </Stack.Group>
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
