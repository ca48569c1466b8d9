import {
  useNavigationContainerRef,
  type InitialState,
  type NavigationContainerRefWithCurrent,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import { projectClosed } from '@/store/editor/editorSlice';
import type { Routes } from '@/types/navigation.types';

import { useAppDispatch, useAppSelector } from './useAppStore';

const ON_CANVAS: InitialState = { routes: [{ name: 'Home' }, { name: 'Canvas' }] };

const showsProject = (state: NavigationState | undefined): boolean =>
  state?.routes.some(({ name }) => name === 'Canvas' || name === 'SetScale') ?? false;

interface ScreenFlow {
  navigation: NavigationContainerRefWithCurrent<Routes>;
  initialState: InitialState | undefined;
  handleStateChange: (state: NavigationState | undefined) => void;
}

/** Keeps the stack and the store in step: a project is open just while a screen shows it. */
export function useScreenFlow(): ScreenFlow {
  const dispatch = useAppDispatch();
  const { onBrowserBack } = useServices().device;
  const navigation = useNavigationContainerRef<Routes>();
  const hasProject = useAppSelector((state) => selectOpenProject(state) !== null);
  const [initialState] = useState(hasProject ? ON_CANVAS : undefined);

  useEffect(() => {
    if (!hasProject && navigation.isReady() && showsProject(navigation.getRootState())) {
      navigation.resetRoot({ routes: [{ name: 'Home' }] });
    }
  }, [hasProject, navigation]);

  useEffect(
    () =>
      onBrowserBack?.(() => {
        const canGoBack = navigation.canGoBack();
        if (canGoBack) navigation.goBack();
        return canGoBack;
      }),
    [navigation, onBrowserBack],
  );

  const handleStateChange = (state: NavigationState | undefined): void => {
    if (hasProject && !showsProject(state)) dispatch(projectClosed());
  };

  return { navigation, initialState, handleStateChange };
}
