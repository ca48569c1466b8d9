import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { Env } from './env';
import { LOOPBACK } from './part';

const POLL_MS = 250;
const STATUS_TIMEOUT_MS = 2000;

interface ExpoServer {
  /** Resolves to false if Expo ends first. */
  whenReady(): Promise<boolean>;
  exitCode: Promise<number>;
  stop(): void;
}

/** False if nothing answers at `appUrl`, or if another program has taken its port. */
export async function isServingThisProject(appUrl: string): Promise<boolean> {
  const signal = AbortSignal.timeout(STATUS_TIMEOUT_MS);
  const response = await fetch(`${appUrl}/status`, { signal }).catch(() => null);
  const projectRoot = response?.headers.get('x-react-native-project-root');
  return projectRoot === encodeURI(process.cwd());
}

export function startExpo(env: Env, appUrl: string, host: string): ExpoServer {
  const hasNoDisplay = process.platform === 'linux' && !env.DISPLAY && !env.WAYLAND_DISPLAY;
  const flags = ['--port', new URL(appUrl).port, host === LOOPBACK ? '--localhost' : '--lan'];
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...flags], {
    stdio: 'inherit',
    env: {
      NODE_ENV: 'development',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      ...(hasNoDisplay && { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...env,
    },
  });

  return {
    async whenReady() {
      while (child.exitCode === null && child.signalCode === null) {
        if (await isServingThisProject(appUrl)) return true;
        await setTimeout(POLL_MS);
      }
      return false;
    },
    exitCode: once(child, 'exit').then(([code]) => code ?? 0),
    stop: () => child.kill(),
  };
}
