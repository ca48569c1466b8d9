import { detailCrop, type DetailCrop } from '@/core/pictures/detailCrop';
import { needsPassword } from '@/core/pictures/PictureFault';
import { createSignal } from '@/core/signal';
import type { Viewport } from '@/types/geometry.types';
import type { ImageSource, StoredPicture } from '@/types/pictures.types';
import type { Services } from '@/types/services.types';
import type { Signal } from '@/types/signal.types';

/** A view also settles in the middle of a gesture, so it must hold still for this long. */
const STILL_MS = 120;

export type DetailPatch = StoredPicture & DetailCrop;

export interface DetailState {
  /** The newest is last. The one before it stays beneath, so nothing blinks while it loads. */
  patches: DetailPatch[];
  isLocked: boolean;
}

export interface PageDetailSource extends Signal<DetailState> {
  /** Draws again once the PDF has been given its password. */
  resume(): void;
}

const NO_DETAIL: DetailState = { patches: [], isLocked: false };

/** Draws the visible part of a PDF page again whenever the view rests, while anyone listens. */
export function createPageDetail(
  { files, rasterisePdf }: Pick<Services, 'files' | 'rasterisePdf'>,
  image: ImageSource,
  settled: Signal<Viewport>,
): PageDetailSource {
  const state = createSignal(NO_DETAIL);
  let job: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let listeners = 0;
  let unfollow: () => void;

  function publish(next: DetailState): void {
    const dropped = state.get().patches.filter((patch) => !next.patches.includes(patch));
    state.set(next);
    dropped.forEach(({ localUri }) => void files.release(localUri));
  }

  async function draw(): Promise<void> {
    const { pdfUri, pdfPage, straightening } = image;
    const shown = state.get().patches.slice(-1);
    const crop = detailCrop(settled.get(), image, shown[0]);
    if (!crop || pdfUri === null || pdfPage === null || straightening) return;
    const { signal } = (job = new AbortController());
    try {
      const picture = await rasterisePdf(pdfUri, pdfPage, { crop, signal });
      if (signal.aborted) await files.release(picture.localUri);
      else publish({ patches: [...shown, { ...picture, ...crop }], isLocked: false });
    } catch (error) {
      // After any other failure the raster still shows, and the next move tries again.
      if (needsPassword(error)) publish({ patches: [], isLocked: true });
    }
  }

  function stop(): void {
    job?.abort();
    clearTimeout(timer);
  }

  function refresh(): void {
    stop();
    if (!state.get().isLocked) timer = setTimeout(draw, STILL_MS);
  }

  return {
    resume() {
      publish(NO_DETAIL);
      refresh();
    },
    get: state.get,
    subscribe(listener) {
      const unsubscribe = state.subscribe(listener);
      if (listeners++ === 0) {
        unfollow = settled.subscribe(refresh);
        refresh();
      }
      return () => {
        unsubscribe();
        if (--listeners > 0) return;
        unfollow();
        stop();
        publish(NO_DETAIL);
      };
    },
  };
}
