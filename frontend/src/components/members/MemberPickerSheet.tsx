import { memberEndpoints } from '@reencuentro/contracts/members';
import type { MemberSummary } from '@reencuentro/contracts/users';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { SearchInput } from '@/components/ui/SearchInput';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedList } from '@/hooks/usePagedList';
import { useEntity } from '@/store/cache';
import { memberEntity } from '@/store/members';
import { formatGradYear, joinDetails } from '@/utils/text';

import { MemberHeadline } from './MemberHeadline';

interface MemberPickerSheetProps {
  title: string;
  excludedIds?: string[];
  onSelect: (member: MemberSummary) => void;
  onClose: () => void;
}

const styles = StyleSheet.create({ option: { paddingVertical: 6, outlineOffset: -2 } });

function MemberOption({ id, onSelect }: { id: string } & Pick<MemberPickerSheetProps, 'onSelect'>) {
  const member = useEntity(memberEntity, id);
  if (!member) return null;
  return (
    <Touchable onPress={() => onSelect(member)} style={styles.option}>
      <MemberHeadline
        member={member}
        details={[joinDetails(formatGradYear(member), member.city)]}
        linksToProfile={false}
      />
    </Touchable>
  );
}

/** A sheet that searches the directory; it closes once a member is chosen. */
export function MemberPickerSheet({
  title,
  excludedIds = [],
  onSelect,
  onClose,
}: MemberPickerSheetProps) {
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const list = usePagedList(memberEntity, memberEndpoints.listMembers, { query: { q } });

  function selectMember(member: MemberSummary) {
    onSelect(member);
    onClose();
  }

  function renderPlaceholder() {
    if (list.hasMore) return null;
    if (list.ids) {
      return <EmptyState icon="search" title="Sin resultados" message="Prueba con otro nombre." />;
    }
    return list.error ? (
      <ErrorState error={list.error} onRetry={list.refetch} />
    ) : (
      <SkeletonCards />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} hasList>
      <SearchInput label="Buscar exalumnos" value={text} onChange={setText} isFlat />
      <FlatList
        data={list.ids?.filter((id) => !excludedIds.includes(id))}
        keyExtractor={(id) => id}
        renderItem={({ item: id }) => <MemberOption id={id} onSelect={selectMember} />}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          list.hasMore ? (
            <Button label="Cargar más" variant="link" requiresNetwork onPress={list.loadMore} />
          ) : null
        }
      />
    </Sheet>
  );
}
