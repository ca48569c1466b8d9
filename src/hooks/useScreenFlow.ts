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
import { deleteProject } from '@/store/library/projectActions';
import type { Project } from '@/types/drawing.types';
import type { Routes } from '@/types/navigation.types';

import { useAppSelector, useAppStore } from './useAppStore';

const ON_CANVAS: InitialState = { routes: [{ name: 'Home' }, { name: 'Canvas' }] };

const showsProject = (state: NavigationState | undefined): boolean =>
  state?.routes.some(({ name }) => name === 'Canvas' || name === 'SetScale') ?? false;

const isProjectEmpty = ({ sheets }: Project): boolean =>
  sheets.every(({ layers }) => layers.every(({ vertices }) => vertices.length === 0));

interface ScreenFlow {
  navigation: NavigationContainerRefWithCurrent<Routes>;
  initialState: InitialState | undefined;
  handleStateChange: (state: NavigationState | undefined) => void;
}

/** Keeps the stack and the store in step: a project is open just while a screen shows it. */
export function useScreenFlow(): ScreenFlow {
  const { dispatch, getState } = useAppStore();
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

  function closeProject(state: NavigationState): void {
    const project = selectOpenProject(getState());
    dispatch(projectClosed());
    // New project stays in the stack only until the project reaches the Canvas.
    const isAbandoned = state.routes[state.index].name === 'NewProject';
    if (isAbandoned && project?.ownerId && isProjectEmpty(project)) {
      // If that fails, the project is listed and can be deleted from there.
      dispatch(deleteProject(project)).catch(() => undefined);
    }
  }

  function removeScreensBeforeCanvas(state: NavigationState): void {
    const canvasIndex = state.routes.findIndex(({ name }) => name === 'Canvas');
    if (canvasIndex <= 1) return;
    const routes = [state.routes[0], ...state.routes.slice(canvasIndex)];
    navigation.resetRoot({ ...state, routes, index: routes.length - 1 });
  }

  const handleStateChange = (state: NavigationState | undefined): void => {
    if (!state || !hasProject) return;
    if (showsProject(state)) removeScreensBeforeCanvas(state);
    else closeProject(state);
  };

  return { navigation, initialState, handleStateChange };
}
