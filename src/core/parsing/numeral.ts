import type { Reading } from '@/types/typing.types';
import type { DecimalMark } from '@/types/units.types';

const SUPERSCRIPT_POWER = / ?[×x*] ?10([⁻⁺]?[⁰¹²³⁴-⁹]+)/g;

/** One spelling for what keyboards, autocorrect and pasted text write in several. */
export const tidyTyping = (text: string): string =>
  text
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .replace(SUPERSCRIPT_POWER, (_, power: string) => `e${power.normalize('NFKC')}`)
    .replace(/[‐-―−]/g, '-')
    .replace(/ ?[/⁄] ?/g, '/')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/μ/g, 'µ')
    .replace(/٫/g, '.')
    .trim();

/** Far longer than any real entry. It bounds the work that pasted text can cause. */
export const LONGEST_ENTRY = 100;

/** Finds where a numeral ends. Whether it is well formed is for `readNumeral` to say. */
export const NUMERAL =
  /^(?:(?:\d+[ -])?\d+\/\d+|[.,]?\d(?:[\d.,]| (?=\d{3}(?!\d)))*(?:e[+-]?\d+)?)/;

const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three, or of two before the last as in India, and then the other mark. */
const GROUPED = /^([1-9]\d{0,2}([ .,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

export interface Numeral {
  value: number;
  /** Digits after the decimal mark, without trailing zeros. A fraction has none. */
  decimals: number;
}

function readFraction([, whole, above, below]: RegExpExecArray): Reading<Numeral> {
  if (Number(below) === 0) return { ok: false, reason: 'A fraction can’t divide by 0' };
  const value = Number(whole ?? 0) + Number(above) / Number(below);
  return { ok: true, value: { value, decimals: 0 } };
}

function fromDigits(whole: string, fraction = '', exponent = '0'): Reading<Numeral> {
  const value = Number(`0${whole.replace(/\D/g, '')}.${fraction}e${exponent}`);
  if (!Number.isFinite(value)) return { ok: false, reason: 'That number is too large' };
  const decimals = Math.max(0, fraction.replace(/0+$/, '').length - Number(exponent));
  return { ok: true, value: { value, decimals } };
}

/** Reads what `NUMERAL` found. `reword` gives the whole entry with another numeral in its place. */
export function readNumeral(
  numeral: string,
  decimalMark: DecimalMark,
  reword: (numeral: string) => string,
): Reading<Numeral> {
  const fraction = FRACTION.exec(numeral);
  if (fraction) return readFraction(fraction);

  const [digits, exponent] = numeral.split('e');
  const plain = PLAIN.exec(digits);
  const grouped = GROUPED.exec(digits);
  if (plain && grouped && !digits.includes(decimalMark) && exponent === undefined) {
    const large = plain[1] + plain[2];
    const small = String(Number(`${plain[1]}.${plain[2]}`));
    const choices = [large, small].map((label) => ({
      label,
      text: reword(label.replace('.', decimalMark)),
    }));
    return { ok: false, reason: `${large} or ${small}?`, choices };
  }
  if (plain) return fromDigits(plain[1], plain[2], exponent);
  if (grouped) return fromDigits(grouped[1], grouped[3], exponent);
  return { ok: false, reason: `“${numeral}” has a separator in the wrong place` };
}
