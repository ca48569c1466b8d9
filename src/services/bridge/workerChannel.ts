import type { Channel } from '@/types/bridge.types';

interface Port {
  postMessage(message: unknown): void;
  addEventListener(type: 'message', listener: (event: MessageEvent) => void): void;
}

/** Either end of a Web Worker: the worker as the page sees it, or its own global scope. */
export const workerChannel = (port: Port): Channel => ({
  post: (message) => port.postMessage(message),
  on: (listener) => port.addEventListener('message', ({ data }) => listener(data)),
});
