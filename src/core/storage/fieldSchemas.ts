import { number, object, string } from 'yup';

import { MAX_MAGNITUDE } from './valueChecks';

export const text = string().defined();
export const amount = number().required().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
export const positive = amount.positive();
export const picture = object({ localUri: text, widthPx: positive, heightPx: positive }).required();
