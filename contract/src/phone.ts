import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { cleanText } from './fields';

export type PhoneResult = { ok: true; e164: string | null } | { ok: false; message: string };

/** An empty number is no number. Without a country, only the international form is unambiguous. */
export function parsePhone(typed: string, country?: string): PhoneResult {
  const text = cleanText(typed)
    .normalize('NFKC')
    .replace(/^tel:/i, '')
    .replace(/\p{Cf}/gu, '');
  if (text === '') return { ok: true, e164: null };

  const defaultCountry = country !== undefined && isSupportedCountry(country) ? country : undefined;
  const written = text.replace(/^\(\+(\d+)\)/, '+$1');
  const international = written.replace(/^00/, '+');
  if (!defaultCountry && !international.startsWith('+')) {
    return { ok: false, message: 'Choose a country, or start the number with + and its country code.' };
  }

  // The country's own reading goes first, since 00 does not mean + everywhere.
  const number = [written, international]
    .map((form) => parsePhoneNumberFromString(form, { defaultCountry, extract: false }))
    .find((reading) => reading?.isValid());
  if (!number) return { ok: false, message: 'This is not a valid phone number for that country.' };
  if (number.ext) return { ok: false, message: 'Enter a direct number, without an extension.' };
  return { ok: true, e164: number.number };
}
