import type { IconName } from '@/components/shared/Icon';

export interface HelpTopic {
  title: string;
  icon: IconName;
  steps: string[];
}

/** Controls go by their visible captions. */
export const HELP_TOPICS: HelpTopic[] = [
  {
    title: 'Draw a shape',
    icon: 'edit',
    steps: [
      'Use two fingers to move and zoom. One finger draws.',
      'Tap each corner, then Close. For a finer aim, slide before you lift.',
      'With Select, drag a corner, or tap a side to type its length.',
    ],
  },
  {
    title: 'Measure a lawn or a field',
    icon: 'grass',
    steps: [
      'Choose Map in a new project, search for the address, and tap Use this view. Import opens a boundary file instead.',
      'Trace the edge, or walk it and tap GPS at each corner.',
      'Trace a bed or a pond inside it, then tap Take out.',
    ],
  },
  {
    title: 'Measure rooms on a plan',
    icon: 'house',
    steps: [
      'Choose Image in a new project, and pick a picture or a PDF.',
      'Use the printed scale, or drag across a known distance and type it.',
      'With Auto, tap a room. Find all outlines the rest.',
      'For another floor, tap More, then Add sheet.',
    ],
  },
  {
    title: 'Draw from a tape or a deed',
    icon: 'straighten',
    steps: [
      'Choose Measurements in a new project.',
      'Type the length of each side and tap its direction, then Close.',
      'For a deed, tap Deed or site grid and paste its bearings and distances.',
    ],
  },
  {
    title: 'Measure cells or leaves',
    icon: 'biotech',
    steps: [
      'Open the picture. Drag along its scale bar or ruler, or type the pixel size.',
      'With Auto, tap one. Then tap Find all, check the outlines, and Keep.',
      'Results has the count and the statistics.',
    ],
  },
  {
    title: 'Follow an area over time',
    icon: 'date-range',
    steps: [
      'Photograph it square on, beside a ruler. Set the scale and outline it.',
      'For each later photo, tap More, then Next image.',
      'In Results, tap Compare.',
    ],
  },
  {
    title: 'Order materials and quote',
    icon: 'request-quote',
    steps: [
      'In Results, tap Add material. Give its waste, pack size and price.',
      'To tap the shapes that take it, choose Materials under Tools. Quote then makes a PDF for your client.',
      'To set a material on many layers, tap List under the drawing and tick them.',
      'Export makes a PDF to send, a spreadsheet or a drawing.',
    ],
  },
];
