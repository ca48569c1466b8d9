import { getBoxCenter } from '@/core/geometry/boxes';
import { getPlanPage } from '@/core/plan/getPlanPage';
import type { OutlineProvider } from '@/types/outliner.types';
import type { PlanServices } from '@/types/plan.types';

/** Outlines rooms from the paths of a sheet's PDF page. */
export const createPlanProvider = (services: PlanServices): OutlineProvider => ({
  async prepare(sheet) {
    const page = getPlanPage(sheet);
    return page !== null && services.preparePlanRooms(page);
  },
  async findOutline(sheet, query, options) {
    const page = getPlanPage(sheet, query.seed);
    if (!page) return null;
    return services.outlinePlanRoom(page, query, options).catch((error: unknown) => {
      if (options.signal?.aborted) throw error;
      // The PDF is locked, or its reader cannot be fetched. Its picture can still be outlined.
      return null;
    });
  },
  async findRooms(sheet, query, options) {
    const page = getPlanPage(sheet, getBoxCenter(query.box));
    return page ? services.outlinePlanRooms(page, query, options) : [];
  },
});
