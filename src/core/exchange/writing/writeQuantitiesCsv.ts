import { describeMeasure } from '@/core/materials/describeMaterial';
import { isUsed } from '@/core/materials/getQuantities';
import { QUANTITY_UNITS } from '@/core/materials/quantityUnits';
import { getLineCost } from '@/core/quote/getQuoteTotals';
import { getProjectResultsInSteps } from '@/core/results/getProjectResults';
import type { ExportJob, Writer } from '@/types/exchange.types';
import type { MaterialQuantity } from '@/types/figures.types';
import type { Steps } from '@/types/tasks.types';
import type { DecimalMark } from '@/types/units.types';

import { printable } from '../wording';
import { createCsvWriter, type CsvCell } from './createCsvWriter';
import { streamText, type WriteText } from './streamText';

const HEADINGS = [
  'Item',
  'Layers',
  'Details',
  'Net quantity',
  'Waste (%)',
  'Quantity',
  'Unit',
  'Pack size',
  'Packs',
  'Price',
  'Price per',
  'Cost',
  'Currency',
] as const;

type CsvRow = Partial<Record<(typeof HEADINGS)[number], CsvCell>>;

function createMaterialRow(quantity: MaterialQuantity, decimalMark: DecimalMark): CsvRow {
  const { material, layerNames, netAmount, amount, packs, cost } = quantity;
  const { name, wastePercent, unit, packSize, price } = material;
  const { size } = QUANTITY_UNITS[unit];
  return {
    Item: printable(name),
    Layers: layerNames.map(printable).join('; '),
    Details: describeMeasure(material, decimalMark),
    'Net quantity': netAmount / size,
    'Waste (%)': wastePercent,
    Quantity: amount / size,
    Unit: unit,
    'Pack size': packSize === null ? null : packSize / size,
    Packs: packs,
    Price: price,
    'Price per': packs === null ? unit : 'pack',
    Cost: cost,
  };
}

function* writeRows({ project, notation }: ExportJob, write: WriteText): Steps {
  const { quote, currency } = project;
  const { materials } = yield* getProjectResultsInSteps(project);
  const writeCells = createCsvWriter(write, notation.decimalMark);
  const writeRow = (row: CsvRow): void =>
    writeCells(HEADINGS.map((heading) => ({ ...row, Currency: currency })[heading] ?? null));

  writeCells([...HEADINGS]);
  for (const quantity of materials.filter(isUsed)) {
    writeRow(createMaterialRow(quantity, notation.decimalMark));
  }
  for (const line of quote?.extraLines ?? []) {
    const { name, quantity, price } = line;
    writeRow({
      Item: printable(name),
      Quantity: quantity,
      Price: price,
      Cost: getLineCost(line, currency),
    });
  }
}

/** A row for each material in use and each extra line of the quote. "Cost" sums to its subtotal. */
export const writeQuantitiesCsv: Writer = async (job) => [
  streamText(job.task, (write) => writeRows(job, write)),
];
