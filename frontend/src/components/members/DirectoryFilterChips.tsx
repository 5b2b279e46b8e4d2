import { getCountryName } from '@reencuentro/contracts/countries';
import type { DirectoryFilters } from '@reencuentro/contracts/members';
import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/SegmentedControl';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { countryOptions, getYearOptions } from '@/constants/options';
import { useCurrentUser } from '@/store/session';

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  formatValue: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

/** Opens a sheet of options; once one is chosen, the chip shows it and clears it. */
function FilterChip<Value>({
  label,
  options,
  value,
  formatValue,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {value === undefined ? (
        <Chip
          label={label}
          tone="raised"
          trailingIcon="chevron-down"
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Chip
          label={formatValue(value)}
          accessibilityLabel={`Quitar filtro: ${formatValue(value)}`}
          tone="selected"
          trailingIcon="x"
          onPress={() => onChange(undefined)}
        />
      )}
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function listYearOptions(ownGradYear: number | null): Option<number>[] {
  const otherOptions = getYearOptions().filter(({ value }) => value !== ownGradYear);
  if (ownGradYear === null) return otherOptions;
  return [{ value: ownGradYear, label: `Mi promoción (${ownGradYear})` }, ...otherOptions];
}

interface DirectoryFilterChipsProps {
  filters: DirectoryFilters;
  onChange: (filters: DirectoryFilters) => void;
}

export function DirectoryFilterChips({ filters, onChange }: DirectoryFilterChipsProps) {
  const ownGradYear = useCurrentUser().gradYear;
  return (
    <>
      <FilterChip
        label="Promoción"
        options={listYearOptions(ownGradYear)}
        value={filters.gradYear}
        formatValue={(gradYear) => `Promoción ${gradYear}`}
        onChange={(gradYear) => onChange({ ...filters, gradYear })}
      />
      <FilterChip
        label="País"
        options={countryOptions}
        value={filters.country}
        formatValue={getCountryName}
        onChange={(country) => onChange({ ...filters, country })}
      />
    </>
  );
}
