import { number, object, string } from 'yup';

const LARGEST = 1e50;

export const text = string().defined();
export const amount = number().required().min(-LARGEST).max(LARGEST);
export const positive = amount.positive();
export const picture = object({ localUri: text, widthPx: positive, heightPx: positive }).required();
