import { getCountryName } from '@reencuentro/contracts/countries';
import type { MemberSummary } from '@reencuentro/contracts/users';

const numberFormat = new Intl.NumberFormat('es');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `formatCount(2, 'foto')` gives `2 fotos`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatGradYear({ gradYear }: Pick<MemberSummary, 'gradYear'>): string | null {
  return gradYear === null ? null : `Promoción ${gradYear}`;
}

export function formatLocation({
  city,
  country,
}: {
  city: string | null;
  country: string | null;
}): string {
  return [city, country && getCountryName(country)].filter(Boolean).join(', ');
}
