import { useEffect, useEffectEvent, useState } from 'react';

import { useOpenProject } from '@/contexts/EditorContext';
import { isSlowToMeasure } from '@/core/measure/isSlowToMeasure';
import { getSheetResultsInSteps } from '@/core/results/getSheetResults';
import { runStepsInTask } from '@/core/tasks';
import { useTask } from '@/hooks/useTask';

interface ResultsTask {
  /** True once `getProjectResults` is quick enough to call during a render. */
  isReady: boolean;
  fraction?: number;
}

/** Measures a large project in a task when the component mounts. A small one is ready at once. */
export function useResultsTask(): ResultsTask {
  const { sheets, materials } = useOpenProject();
  const { runningTask, runTask } = useTask();
  const [isReady, setIsReady] = useState(() => !isSlowToMeasure(sheets));

  const cacheResults = useEffectEvent(() =>
    runTask(async (task) => {
      for (const [index, sheet] of sheets.entries()) {
        const checkpoint = (): Promise<void> => task.checkpoint(index / sheets.length || undefined);
        await runStepsInTask(getSheetResultsInSteps(sheet, materials), { ...task, checkpoint });
      }
    }),
  );
  useEffect(() => {
    // The render repeats a failed measurement, and its error reaches the recovery screen.
    if (!isReady) void Promise.allSettled([cacheResults()]).then(() => setIsReady(true));
  }, [isReady]);

  return { isReady, fraction: runningTask?.fraction };
}
