import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { EVENT_LOOP_SCHEDULER, waitForPaint } from '@/controllers/tasks/eventLoop';
import { notify } from '@/controllers/toasts/notify';
import { fileStemOf } from '@/core/exchange/wording';
import { getQuoteSubject } from '@/core/quote/quoteTitles';
import { createTaskContext } from '@/core/tasks';
import { useFileDestination } from '@/hooks/exchange/useFileDestination';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editQuote } from '@/store/profile/pricingActions';
import { selectProfile } from '@/store/profile/profileSlice';
import type { QuotedProject } from '@/types/exchange.types';
import type { FileDestination } from '@/types/files.types';

interface QuotePdf {
  /** Null until the PDF of the current project is made. */
  bytes: Uint8Array | null;
  hasFailed: boolean;
  isSending: boolean;
  handleRetry: () => void;
  handleSend: (destination: FileDestination) => Promise<void>;
}

/** Makes the quote's PDF again after each change, so that the preview shows the file that is sent. */
export function useQuotePdf(project: QuotedProject): QuotePdf {
  const dispatch = useAppDispatch();
  const services = useServices();
  const notation = useNotation();
  const openDestination = useFileDestination();
  const { business } = useAppSelector(selectProfile);
  const [attempt, setAttempt] = useState(0);
  const [isSending, setSending] = useState(false);
  const input = useMemo(
    () => ({ project, business, notation, attempt }),
    [project, business, notation, attempt],
  );
  const [output, setOutput] = useState<{ input: object; bytes: Uint8Array | null } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const task = createTaskContext(EVENT_LOOP_SCHEDULER, controller.signal);

    async function createPdf(): Promise<Uint8Array> {
      await waitForPaint();
      const { writeQuote } = await import('@/core/exchange/pdfFormats');
      const madeAt = services.device.now();
      return writeQuote({ ...services, ...input, sheet: input.project.sheets[0], madeAt, task });
    }

    function publishBytes(bytes: Uint8Array | null): void {
      if (!controller.signal.aborted) setOutput({ input, bytes });
    }

    createPdf().then(publishBytes, () => publishBytes(null));
    return () => controller.abort();
  }, [services, input]);

  const isCurrent = output?.input === input;
  const bytes = isCurrent ? output.bytes : null;

  async function handleSend(destination: FileDestination): Promise<void> {
    if (!bytes) return;
    setSending(true);
    try {
      const sendFile = await openDestination(destination);
      if (!sendFile) return;
      const name = `${fileStemOf(`Quote ${getQuoteSubject(project)}`)}.pdf`;
      const status = await sendFile({ name, mimeType: 'application/pdf', bytes });
      if (status === 'saved') notify(`Made ${name}`);
      // This stores the tax and the currency that were sent.
      dispatch(editQuote((quote) => quote));
    } catch {
      notify("Couldn't share the quote. Check that there is free space, then try again.", 'error');
    } finally {
      setSending(false);
    }
  }

  return {
    bytes,
    hasFailed: isCurrent && bytes === null,
    isSending,
    handleRetry: () => setAttempt(attempt + 1),
    handleSend,
  };
}
