import { Asset } from 'expo-asset';
import { useState } from 'react';

import planPicture from '@/assets/sample-plan.png';
import { SAMPLE_PLAN } from '@/constants/samplePlan';
import { useServices } from '@/contexts/ServicesContext';
import { notify } from '@/controllers/toasts/notify';
import { scaleFromLine } from '@/core/scale/scaleFromLine';
import { toolChosen } from '@/store/editor/editorSlice';
import type { SheetDraft } from '@/types/drawing.types';

import { useAppDispatch } from './useAppStore';
import { useBeginProject } from './useBeginProject';

function createSampleDraft(localUri: string): SheetDraft {
  const { fileName, widthPx, heightPx, pixelsPerMetre, scaleBar } = SAMPLE_PLAN;
  const { x, y, metres } = scaleBar;
  return {
    source: 'image',
    fileName,
    image: {
      localUri,
      widthPx,
      heightPx,
      mime: 'png',
      pdfPage: null,
      pdfUri: null,
      pageSize: null,
      reduction: 1,
      straightening: null,
    },
    scale: scaleFromLine(
      'line',
      [
        { x, y },
        { x: x + metres * pixelsPerMetre, y },
      ],
      metres,
      'm',
    ),
  };
}

export function useSamplePlan(): { isOpening: boolean; handleOpen: () => Promise<void> } {
  const { files, device } = useServices();
  const dispatch = useAppDispatch();
  const beginProject = useBeginProject();
  const [isOpening, setOpening] = useState(false);

  async function handleOpen(): Promise<void> {
    setOpening(true);
    try {
      const asset = await Asset.fromModule(planPicture).downloadAsync();
      const name = `${device.newId()}.png`;
      await files.adopt(name, asset.localUri ?? asset.uri);
      beginProject('Sample plan', createSampleDraft(name));
      dispatch(toolChosen('outline'));
    } catch {
      notify("Couldn't open file", 'error');
    } finally {
      setOpening(false);
    }
  }

  return { isOpening, handleOpen };
}
