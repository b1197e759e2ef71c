import names from 'countries-list/minimal/countries.en.min.json';
import { getLocales } from 'expo-localization';
import { getCountries, getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/max';

export function countryOptions(): { value: string; label: string }[] {
  return getCountries()
    .map((code) => ({
      value: code,
      label: `${(names as Record<string, string>)[code] ?? code} (+${getCountryCallingCode(code)})`,
    }))
    .sort((a, b) => (a.label < b.label ? -1 : 1));
}

/** A stored number as its owner would write it. Without one, the country is the device's. */
export function phoneFields(e164: string | null): { phone: string; phone_country: string | undefined } {
  const number = e164 ? parsePhoneNumberFromString(e164) : undefined;
  if (number?.country) return { phone: number.formatNational(), phone_country: number.country };
  const region = getLocales()[0]?.regionCode;
  return { phone: e164 ?? '', phone_country: getCountries().find((code) => code === region) };
}

export const formatPhone = (e164: string): string => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
