import { applyChanges, revertChanges } from '@/core/history/applyChanges';
import { findChanges } from '@/core/history/findChanges';
import type { Change } from '@/types/history.types';

interface Stack<Step> {
  past: Step[];
  future: Step[];
}

/**
 * Changes hold paths into the old model, so each step is replayed on `project` and computed again
 * between the migrated states. `migrateProject` must keep the identity of unchanged parts.
 */
export function migrateHistory<OldProject, Step extends { changes: Change[] }>(
  project: OldProject,
  history: Stack<Step>,
  migrateProject: (project: OldProject) => unknown,
): Stack<Step> {
  function migrateSteps(steps: Step[], direction: 'undo' | 'redo'): Step[] {
    const migratedSteps: Step[] = [];
    let current = project;
    try {
      for (const step of [...steps].reverse()) {
        const next = (direction === 'undo' ? revertChanges : applyChanges)(current, step.changes);
        const [before, after] = direction === 'undo' ? [next, current] : [current, next];
        const changes = findChanges(migrateProject(before), migrateProject(after));
        migratedSteps.unshift({ ...step, changes });
        current = next;
      }
    } catch {
      // A damaged step could never be applied, and neither could the steps beyond it.
    }
    return migratedSteps;
  }
  return { past: migrateSteps(history.past, 'undo'), future: migrateSteps(history.future, 'redo') };
}
