import { string } from 'yup';

import { LIMITS } from '@/constants/limits';
import type { Parsed } from '@/types/units.types';

import { checked } from './checked';

const nameSchema = string()
  .trim()
  .required('Enter a name')
  .test(
    'length',
    `Use at most ${LIMITS.nameLength} characters`,
    (name) => [...name].length <= LIMITS.nameLength,
  );

/** The name of a project, a layer or a material. */
export const parseName = (text: string): Parsed<string> => checked(nameSchema, text);

/** Shortens a name that the app made or imported, keeping room for a suffix such as " copy". */
export const fitName = (name: string, suffix = ''): string =>
  [...name.trim()].slice(0, LIMITS.nameLength - suffix.length).join('') + suffix;

/** Returns `fileName` without its extension, shortened to fit. */
export const getNameFromFile = (fileName: string): string =>
  fitName(fileName.replace(/\.\w+$/, ''));
