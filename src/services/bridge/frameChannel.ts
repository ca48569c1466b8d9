import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { Channel, Frame } from '@/types/bridge.types';

import { nextTask } from './nextTask';

export const SLICE_BYTES = 384 * 1024;

interface FrameChannel extends Channel {
  receive(frame: Frame): void;
}

/**
 * Only JSON crosses to and from a web view. Bytes go as base64, a slice at a time, so that a large
 * file never holds up the interface.
 */
export function createFrameChannel(send: (frame: Frame) => Promise<void>): FrameChannel {
  let deliver: (message: unknown) => void;
  let arrived: Uint8Array[] = [];
  let sending = Promise.resolve();

  async function transmit(json: string, attachments: Uint8Array[]): Promise<void> {
    for (const bytes of attachments) {
      for (let offset = 0; offset === 0 || offset < bytes.length; offset += SLICE_BYTES) {
        if (offset > 0) await nextTask();
        const base64 = toBase64(bytes.subarray(offset, offset + SLICE_BYTES));
        await send({ size: bytes.length, offset, base64 });
      }
    }
    await send({ json });
  }

  return {
    on: (listener) => void (deliver = listener),
    post(message) {
      const attachments: Uint8Array[] = [];
      const json = JSON.stringify(message, (_, value) =>
        value instanceof Uint8Array ? { $bytes: attachments.push(value) - 1 } : value,
      );
      sending = sending.then(() => transmit(json, attachments));
    },
    receive(frame) {
      if ('json' in frame) {
        const attachments = arrived;
        arrived = [];
        deliver(JSON.parse(frame.json, (_, value) => attachments[value?.$bytes] ?? value));
      } else {
        if (frame.offset === 0) arrived.push(new Uint8Array(frame.size));
        arrived[arrived.length - 1].set(fromBase64(frame.base64), frame.offset);
      }
    },
  };
}
