import { albumEndpoints } from '@reencuentro/contracts/albums';
import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { useQuery } from '@/hooks/useQuery';

interface YearFilterProps {
  year: number | undefined;
  onChange: (year: number | undefined) => void;
}

function formatYear(year: number | undefined): string {
  return String(year ?? 'Todos los años');
}

export function YearFilter({ year, onChange }: YearFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const years = useQuery(albumEndpoints.listAlbumYears, {}).data?.years ?? [];
  return (
    <>
      <Chip
        label={formatYear(year)}
        accessibilityLabel={`Año: ${formatYear(year)}`}
        tone={year === undefined ? 'raised' : 'selected'}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title="Año"
          options={[undefined, ...years].map((value) => ({ value, label: formatYear(value) }))}
          value={year}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
