import { palette } from '@/theme';

import { TEXT_SIZES, type PageFlow } from '../report/PageFlow';

/** In points. */
const GAPS = { above: 18, heading: 20, below: 8 };

/** Turns the page unless the heading and `contentHeight` points under it fit. */
export function addHeading(flow: PageFlow, title: string, contentHeight: number): void {
  if (!flow.turnFor(GAPS.above + GAPS.heading + GAPS.below + contentHeight)) flow.top += GAPS.above;
  flow.top += GAPS.heading;
  flow.text(title, 0, -7, { size: TEXT_SIZES.heading, bold: true });
  flow.rule(palette.action, 1.5);
  flow.top += GAPS.below;
}
