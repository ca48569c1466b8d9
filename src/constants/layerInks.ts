/** Layer colours in the order that they are handed out. Each stands out on paper and on grass. */
export const LAYER_INKS = [
  { name: 'Orange', hex: '#FA8400' },
  { name: 'Blue', hex: '#2F7BFF' },
  { name: 'Pink', hex: '#E83E8C' },
  { name: 'Green', hex: '#12B76A' },
  { name: 'Purple', hex: '#9B5DE5' },
  { name: 'Yellow', hex: '#E0B000' },
  { name: 'Red', hex: '#E5383B' },
  { name: 'Cyan', hex: '#00B4D8' },
] as const;
