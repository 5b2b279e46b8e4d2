import { countryCodes, getCountryName } from '@reencuentro/contracts/countries';
import { MIN_GRAD_YEAR } from '@reencuentro/contracts/users';

export const countryOptions = countryCodes.map((code) => ({
  value: code,
  label: getCountryName(code),
}));

/** From the current year back to the first class. */
export function getYearOptions() {
  const currentYear = new Date().getFullYear();
  return Array.from({ length: currentYear - MIN_GRAD_YEAR + 1 }, (_value, index) => ({
    value: currentYear - index,
    label: String(currentYear - index),
  }));
}
