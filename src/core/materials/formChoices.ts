import { isImperial } from '@/constants/units';
import type {
  LengthFieldName,
  MaterialFieldName,
  MaterialForm,
  MeasureKind,
  QuantityUnit,
  RateUnit,
} from '@/types/materials.types';
import type { LengthUnit, Notation } from '@/types/units.types';

import type { Basis } from './materialBasis';
import { QUANTITY_UNITS } from './quantityUnits';
import { RATE_UNITS } from './rateUnits';

interface MeasureDefinition {
  label: string;
  /** What the material may be sold by. The first of each system is its default. */
  units: QuantityUnit[];
  fields: MaterialFieldName[];
}

export const MEASURES: Record<MeasureKind, MeasureDefinition> = {
  area: {
    label: 'Area or volume',
    units: ['m²', 'ha', 'ft²', 'yd²', 'acres', 'm³', 'L', 'ft³', 'yd³'],
    fields: ['wastePercent', 'depth'],
  },
  length: { label: 'Length', units: ['m', 'ft', 'yd'], fields: ['wastePercent'] },
  wall: { label: 'Wall', units: ['m²', 'ft²', 'yd²'], fields: ['height', 'wastePercent'] },
  spacing: { label: 'Spacing', units: ['each'], fields: ['spacing', 'wastePercent'] },
  rate: {
    label: 'Rate',
    units: ['L', 'gal', 'kg', 't', 'lb'],
    fields: ['rate', 'coats', 'wastePercent'],
  },
  count: { label: 'Count', units: ['each'], fields: ['count'] },
};

const LENGTH_FIELD_UNITS: Record<LengthFieldName, { metric: LengthUnit; imperial: LengthUnit }> = {
  depth: { metric: 'cm', imperial: 'in' },
  height: { metric: 'm', imperial: 'ft' },
  spacing: { metric: 'm', imperial: 'ft' },
};

export const isLengthField = (name: MaterialFieldName): name is LengthFieldName =>
  name in LENGTH_FIELD_UNITS;

const usesImperial = ({ unit }: MaterialForm, { leadingUnit }: Notation): boolean =>
  QUANTITY_UNITS[unit].isImperial ?? isImperial(leadingUnit);

/** Returns the unit of a number that is typed into the field `name` without one. */
export const getFieldUnit = (
  name: LengthFieldName,
  form: MaterialForm,
  notation: Notation,
): LengthUnit => LENGTH_FIELD_UNITS[name][usesImperial(form, notation) ? 'imperial' : 'metric'];

/** Returns the fields that `form.kind` needs, in their order on screen. */
export function listFields({ kind, rateBasis }: MaterialForm): MaterialFieldName[] {
  const wallFields: MaterialFieldName[] = kind === 'rate' && rateBasis === 'wall' ? ['height'] : [];
  return [...wallFields, ...MEASURES[kind].fields, 'packSize', 'price'];
}

export function getFormBasis({ kind, spacingBasis, rateBasis }: MaterialForm): Basis {
  if (kind === 'spacing') return spacingBasis;
  if (kind === 'rate') return rateBasis === 'wall' ? 'length' : 'area';
  return kind === 'wall' ? 'length' : kind;
}

const getRateDefinition = (rateUnit: RateUnit): (typeof QUANTITY_UNITS)[QuantityUnit] =>
  QUANTITY_UNITS[RATE_UNITS[rateUnit].amountUnit];

/** Returns the rate units that give a quantity of the same dimension as `unit`. */
export const listRateUnits = (unit: QuantityUnit): RateUnit[] =>
  (Object.keys(RATE_UNITS) as RateUnit[]).filter(
    (rateUnit) => getRateDefinition(rateUnit).dimension === QUANTITY_UNITS[unit].dimension,
  );

const BARE_NUMBER = /^[^a-zµμ'"′″‘’“”]+$/i;

/** Changes what the material is sold by, without changing the meaning of a typed length or rate. */
export function changeUnit(
  form: MaterialForm,
  unit: QuantityUnit,
  notation: Notation,
): MaterialForm {
  const next = { ...form, unit };
  for (const name of Object.keys(LENGTH_FIELD_UNITS) as LengthFieldName[]) {
    const text = form[name].trim();
    const fieldUnit = getFieldUnit(name, form, notation);
    if (BARE_NUMBER.test(text) && fieldUnit !== getFieldUnit(name, next, notation)) {
      next[name] = `${text} ${fieldUnit}`;
    }
  }
  if (next.kind !== 'rate') return next;

  const rateUnits = listRateUnits(unit);
  if (form.rate.trim() !== '' && rateUnits.includes(form.rateUnit)) return next;
  const rateUnit = rateUnits.find(
    (candidate) => getRateDefinition(candidate).isImperial === usesImperial(next, notation),
  );
  return { ...next, rate: '', rateUnit: rateUnit ?? rateUnits[0] };
}

/** Changes the way of measuring, and picks a unit for it in the system that the form has. */
export function changeKind(
  form: MaterialForm,
  kind: MeasureKind,
  notation: Notation,
): MaterialForm {
  const { units } = MEASURES[kind];
  const unit = units.includes(form.unit)
    ? form.unit
    : units.find(
        (candidate) => QUANTITY_UNITS[candidate].isImperial === usesImperial(form, notation),
      );
  return changeUnit({ ...form, kind }, unit ?? units[0], notation);
}
