import { useNavigation } from '@react-navigation/native';
import { type DirectoryFilters, memberEndpoints } from '@reencuentro/contracts/members';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RequestsLink } from '@/components/connections/RequestsLink';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { DirectoryFilterChips } from '@/components/members/DirectoryFilterChips';
import { renderMemberCard } from '@/components/members/MemberCard';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { SearchInput } from '@/components/ui/SearchInput';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Row } from '@/components/ui/Stack';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedList } from '@/hooks/usePagedList';
import { memberEntity } from '@/store/members';

const styles = StyleSheet.create({
  listHeading: { marginVertical: -8 },
  listToggle: { marginLeft: 'auto' },
});

export function DirectoryScreen() {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<DirectoryFilters>({});
  const [prefersSuggestions, setPrefersSuggestions] = useState(true);
  const q = useDebouncedValue(text.trim());
  const hasFilters = Object.values(filters).some(Boolean);

  const suggestions = usePagedList(memberEntity, memberEndpoints.listSuggestedMembers, {});
  const canSuggest = q === '' && !hasFilters && suggestions.ids?.length !== 0;
  const isSuggesting = canSuggest && prefersSuggestions;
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
            <TabHeader
              title="Directorio"
              action={
                <Button
                  label="Mis conexiones"
                  variant="link"
                  size="small"
                  onPress={() => navigation.navigate('Connections')}
                />
              }
            />
            <SearchInput
              label="Buscar exalumnos"
              placeholder="Nombre, empresa, ciudad…"
              value={text}
              onChange={setText}
            />
            <Row canWrap gap={6}>
              <DirectoryFilterChips filters={filters} onChange={setFilters} />
              <RequestsLink />
            </Row>
            {canSuggest && (
              <Row canWrap justify="space-between" style={styles.listHeading}>
                <SectionTitle title={isSuggesting ? 'Quizás conozcas' : 'Todos los exalumnos'} />
                <Button
                  label={isSuggesting ? 'Ver todos' : 'Ver sugerencias'}
                  variant="link"
                  size="small"
                  onPress={() => setPrefersSuggestions(!isSuggesting)}
                  style={styles.listToggle}
                />
              </Row>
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
