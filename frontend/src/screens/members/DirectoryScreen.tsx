import { type DirectoryFilters, memberEndpoints } from '@reencuentro/contracts/members';
import { useState } from 'react';

import { ConnectionLinks } from '@/components/connections/ConnectionLinks';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { DirectoryFilterChips } from '@/components/members/DirectoryFilterChips';
import { renderMemberCard } from '@/components/members/MemberCard';
import { PagedList } from '@/components/ui/PagedList';
import { SearchInput } from '@/components/ui/SearchInput';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedList } from '@/hooks/usePagedList';
import { memberEntity } from '@/store/members';

type Listing = 'suggested' | 'all';

const LISTING_OPTIONS: Option<Listing>[] = [
  { value: 'suggested', label: 'Quizás conozcas' },
  { value: 'all', label: 'Todos' },
];

export function DirectoryScreen() {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<DirectoryFilters>({});
  const [listing, setListing] = useState<Listing>('suggested');
  const q = useDebouncedValue(text.trim());
  const hasFilters = Object.values(filters).some(Boolean);

  const suggestions = usePagedList(memberEntity, memberEndpoints.listSuggestedMembers, {});
  const canSuggest = q === '' && !hasFilters && suggestions.ids?.length !== 0;
  const isSuggesting = canSuggest && listing === 'suggested';
  const results = usePagedList(
    memberEntity,
    memberEndpoints.listMembers,
    { query: { q, ...filters } },
    { isEnabled: !isSuggesting },
  );

  return (
    <Screen>
      <PagedList
        list={isSuggesting ? suggestions : results}
        renderItem={renderMemberCard}
        keepsPreviousItems={q !== ''}
        header={
          <>
            <TabHeader title="Directorio">
              <ConnectionLinks />
            </TabHeader>
            <SearchInput
              label="Buscar exalumnos"
              placeholder="Nombre, empresa, ciudad…"
              value={text}
              onChange={setText}
            />
            <DirectoryFilterChips filters={filters} onChange={setFilters} />
            {canSuggest && (
              <SegmentedControl
                label="Exalumnos"
                options={LISTING_OPTIONS}
                value={listing}
                onChange={setListing}
              />
            )}
          </>
        }
        emptyState={{
          icon: 'search',
          title: 'No encontramos a nadie',
          message: hasFilters
            ? 'Prueba a quitar los filtros o a buscar con otras palabras.'
            : 'Prueba con un apellido, un apodo o menos palabras.',
          action: hasFilters
            ? { label: 'Limpiar filtros', onPress: () => setFilters({}) }
            : { label: 'Limpiar búsqueda', onPress: () => setText('') },
        }}
      />
    </Screen>
  );
}
