import React, { useEffect, useLayoutEffect, useRef, useState } from 'react';

import type { SceneViewProps } from '@/types/basemap.types';

import { loadMapKit, type MapKit } from './loadMapKit';
import { openMap, type ShowScene } from './openMap';

const RETRY_MS = 3000;
/** A map that opens sooner than this spares the work of drawing every shape twice. */
const FALLBACK_DELAY_MS = 500;

const Belated: React.FC<React.PropsWithChildren> = ({ children }) => {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), FALLBACK_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue && children;
};

export const BrowserSceneView: React.FC<SceneViewProps> = ({
  scene,
  fallback,
  live,
  settled,
  inLoupe,
  reports,
}) => {
  const container = useRef<HTMLDivElement>(null);
  const showScene = useRef<ShowScene>(null);
  const [isOpen, setOpen] = useState(false);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let closeMap: (() => void) | undefined;

    function handleChange(show: ShowScene | null): void {
      showScene.current = show;
      setOpen(show !== null);
    }

    function handleLost(): void {
      if (!isCurrent) return;
      handleChange(null);
      setTimeout(() => isCurrent && setAttempt(attempt + 1), RETRY_MS);
    }

    function handleLoaded(kit: MapKit): void {
      if (!isCurrent || !container.current) return;
      const events = { reports, onReady: handleChange, onLost: handleLost };
      try {
        closeMap = openMap(kit, container.current, { live, settled, inLoupe, ...events });
      } catch {
        handleLost();
      }
      if (!inLoupe) reports.reportGraphics(closeMap !== undefined);
    }

    loadMapKit().then(handleLoaded, handleLost);

    return () => {
      isCurrent = false;
      handleChange(null);
      closeMap?.();
    };
  }, [attempt, live, settled, inLoupe, reports]);

  useLayoutEffect(() => {
    if (isOpen) showScene.current?.(scene);
  }, [isOpen, scene]);

  return (
    <>
      <div
        ref={container}
        aria-hidden
        data-testid={isOpen && !inLoupe ? 'map' : undefined}
        style={CONTAINER}
      />
      {!isOpen && <Belated>{fallback}</Belated>}
    </>
  );
};

const CONTAINER: React.CSSProperties = {
  position: 'absolute',
  left: 0,
  top: 0,
  willChange: 'transform',
};
