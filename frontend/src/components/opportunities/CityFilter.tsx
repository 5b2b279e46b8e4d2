import { opportunityEndpoints, type OpportunityType } from '@reencuentro/contracts/opportunities';
import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { SelectSheet } from '@/components/ui/SelectSheet';
import { useQuery } from '@/hooks/useQuery';

interface CityFilterProps {
  type: OpportunityType;
  city: string | undefined;
  onChange: (city: string | undefined) => void;
}

/** Offers only the cities that have a current opportunity of `type`. */
export function CityFilter({ type, city, onChange }: CityFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { data, error, refetch } = useQuery(opportunityEndpoints.listOpportunityCities, {
    query: { type },
  });
  const cityOptions = (data?.items ?? []).map((name) => ({ value: name, label: name }));

  function openSheet() {
    if (error) void refetch();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        label={city ?? 'Ciudad'}
        accessibilityLabel={city && `Ciudad: ${city}`}
        tone={city ? 'selected' : 'raised'}
        icon="location"
        trailingIcon="chevron-down"
        onPress={openSheet}
      />
      {isOpen && (
        <SelectSheet
          title="Ciudad"
          options={[{ value: undefined, label: 'Todas las ciudades' }, ...cityOptions]}
          value={city}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
