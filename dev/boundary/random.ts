/** Returns a number in `[0, 1)`. */
export type Random = () => number;

export const pickNumber = (min: number, max: number, random: Random): number =>
  min + random() * (max - min);

export const pickItem = <Item>(items: Item[], random: Random): Item | undefined =>
  items[Math.floor(random() * items.length)];

export const pickSubset = <Item>(items: Item[], fraction: number, random: Random): Item[] =>
  items.filter(() => random() < fraction);

/** `min` and `max` are channel values from 16 to 255. */
export const pickGrey = (min: number, max: number, random: Random): string =>
  `#${Math.round(pickNumber(min, max, random))
    .toString(16)
    .repeat(3)}`;
