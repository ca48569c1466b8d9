import { DELIMITERS, splitRows } from '@/core/exchange/reading/tables/textRows';
import { counted } from '@/core/exchange/wording';
import type { DeedCall, Survey, SurveyOptions, SurveyRow } from '@/types/survey.types';

import { DISTANCE_UNITS } from '../surveyUnits';
import { findQuadrantBearings } from './findTerms';
import { normalizeDeed } from './normalizeDeed';
import { readCalls } from './readCalls';
import { OPENING, splitCalls } from './splitCalls';
import { closeTraverse, measureClosure } from './traverse';

const RETURN_TO_START =
  /\b(?:(?:point|place|corner) of (?:the )?beginning|p\.? ?o\.? ?b|to (?:the )?beginning)\b(?! of (?:an? |the )?(?:[a-z-]+ ){0,3}curve)/;
const REFERENCE_TO_START = /\b(?:from|of) (?:the|said) (?:true )?(?:point|place) of beginning/g;
/** Calls that end farther from their start than this share of their length enclose nothing. */
const MAX_PARCEL_GAP = 0.25;
const DECIMAL_ANGLE = /(\b(?:n|s|north|south|az|azimuth)\.? ?\d{1,3})\.(\d+)°?/g;
const STATED_AREA =
  /\bcontain(?:ing|s)\b[a-z, ]{0,40}([\d.]+ (?:acres?|hectares?|square \w+|sq\.? ?\w+))/;

/** Rewrites a table with "Bearing" or "Azimuth" and "Distance" columns as one call on each line. */
function flattenTable(text: string): string {
  if (/thence/i.test(text)) return text;
  for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
    const rows = splitRows(text, delimiter).map(({ cells }) => cells);
    const findColumn = (cells: string[], heading: RegExp): number =>
      cells.findIndex((cell) => heading.test(cell));
    const findColumns = (cells: string[]): number[] =>
      [/^(?:bearing|azimuth|az|direction)\b/i, /^(?:distance|dist|length)\b/i].map((heading) =>
        findColumn(cells, heading),
      );
    const headerIndex = rows.findIndex((cells) => !findColumns(cells).includes(-1));
    if (headerIndex < 0) continue;

    const header = rows[headerIndex];
    // Dropping a radius column would turn its curves into straight lines.
    const curveColumns = header.flatMap((cell, column) =>
      /radius|delta|arc|chord/i.test(cell) ? column : [],
    );
    const [bearingColumn, distanceColumn] = findColumns(header);
    const unit = Object.entries(DISTANCE_UNITS).find(([, { pattern }]) =>
      new RegExp(`[ (_[](?:${pattern})\\b`, 'i').test(header[distanceColumn]),
    )?.[0];
    const formatRow = (cells: string[]): string => {
      if (cells.length !== header.length) return cells.join(' ');
      const bearing = cells[bearingColumn];
      const distance = cells[distanceColumn];
      const curve = curveColumns
        .filter((column) => cells[column])
        .map((column) => `${header[column]} ${cells[column]}, `);
      const suffix = unit && /\d$/.test(distance) ? ` ${unit}` : '';
      return `${curve.join('')}${/^\d/.test(bearing) ? 'azimuth ' : ''}${bearing}, ${distance}${suffix}`;
    };
    return rows
      .flatMap((cells, index) => (index === headerIndex ? [] : formatRow(cells)))
      .join('\n');
  }
  return text;
}

const getCourses = (calls: readonly DeedCall[]) => calls.flatMap(({ course }) => course ?? []);

/** Starts a new run at each opening, and after each call that reaches a point of beginning. */
function splitRuns(calls: readonly DeedCall[]): DeedCall[][] {
  const runs: DeedCall[][] = [[]];
  for (const call of calls) {
    if (OPENING.test(call.source)) runs.push([]);
    runs[runs.length - 1].push(call);
    const isSide = call.row.status !== 'unused';
    if (isSide && RETURN_TO_START.test(call.source.replace(REFERENCE_TO_START, ''))) runs.push([]);
  }
  return runs.filter((run) => run.some(({ row }) => row.status !== 'unused'));
}

/** Returns the runs that bound a parcel. The others lead to one, or describe an easement. */
function findParcels(runs: DeedCall[][]): DeedCall[][] {
  const countSides = (run: DeedCall[]): number =>
    run.filter(({ row }) => row.status !== 'unused').length;
  const parcels = runs.filter((run, index) => {
    const isTie =
      /commenc/.test(run[0].source) &&
      index < runs.length - 1 &&
      !OPENING.test(runs[index + 1][0].source);
    if (isTie) return false;
    const { error, perimeter } = measureClosure(getCourses(run));
    return countSides(run) >= 3 || (perimeter > 0 && error <= perimeter * MAX_PARCEL_GAP);
  });
  return parcels.length > 0 ? parcels : runs.slice(-1);
}

function listRows(calls: DeedCall[], parcels: DeedCall[][], parcelIndex: number): SurveyRow[] {
  const parcelIndices = new Map(
    parcels.flatMap((parcel, index) => parcel.map((call) => [call, index])),
  );
  return calls.map((call) => {
    const index = parcelIndices.get(call);
    if (index === parcelIndex || call.row.status === 'unused') return call.row;
    const remark =
      index === undefined
        ? 'Not a side: it is before or after the boundary.'
        : `In parcel ${index + 1}.`;
    return { status: 'unused', text: call.row.text, remark };
  });
}

/** True if every decimal angle could also be degrees, minutes and seconds, as 30.1510 could. */
function mayHavePackedAngles(deed: string): boolean {
  const decimals = [...deed.matchAll(DECIMAL_ANGLE)].map((match) => match[2]);
  return (
    decimals.some((digits) => Number(digits) > 0) &&
    decimals.every((digits) => /^[0-5]\d[0-5]\d$/.test(digits))
  );
}

const unpackAngles = (deed: string): string =>
  deed.replace(
    DECIMAL_ANGLE,
    (_, start, digits) => `${start}°${digits.slice(0, 2)}'${digits.slice(2)}"`,
  );

export function readDeed(text: string, options: SurveyOptions): Survey {
  const deed = normalizeDeed(flattenTable(text), options.decimalMark);
  const hasPackedAngles = mayHavePackedAngles(deed)
    ? (options.hasPackedAngles ?? false)
    : undefined;
  const unit = options.unit ?? (findQuadrantBearings(deed).length > 0 ? 'feet' : 'metres');
  const calls = readCalls(splitCalls(hasPackedAngles ? unpackAngles(deed) : deed), unit);

  const parcels = findParcels(splitRuns(calls));
  const parcelIndex = Math.min(options.parcelIndex ?? 0, parcels.length - 1);
  const parcel = parcels.at(parcelIndex) ?? [];
  const courses = getCourses(parcel);
  const units = parcel.flatMap((call) => call.units);
  const survey: Survey = {
    kind: 'deed',
    rows: listRows(calls, parcels, parcelIndex),
    outline: null,
    choices: {
      unit: units.includes(null) ? unit : undefined,
      parcelIndex: parcels.length > 1 ? parcelIndex : undefined,
      hasPackedAngles,
    },
    parcelCount: parcels.length,
    isMetric: (units.at(0) ?? unit) === 'metres',
    statedArea: STATED_AREA.exec(parcels.length > 1 ? (parcel.at(-1)?.source ?? '') : deed)?.[1],
  };

  const unreadableCount = parcel.filter(({ row }) => row.status === 'unreadable').length;
  if (unreadableCount > 0)
    return { ...survey, problem: `${counted(unreadableCount, 'call')} can’t be read` };
  if (courses.length < 2)
    return { ...survey, problem: 'There are too few calls to enclose an area' };
  const { isAdjusted = false } = options;
  const { outline, closure } = closeTraverse(courses, isAdjusted);
  const choices = {
    ...survey.choices,
    isAdjusted: closure.method === 'exact' ? undefined : isAdjusted,
  };
  return { ...survey, outline, closure, choices };
}
