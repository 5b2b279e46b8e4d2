import { postEndpoints } from '@reencuentro/contracts/posts';
import type { MemberSummary } from '@reencuentro/contracts/users';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MemberHeadline } from '@/components/members/MemberHeadline';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useQuery } from '@/hooks/useQuery';
import { formatGradYear } from '@/utils/text';

const styles = StyleSheet.create({
  list: { maxHeight: 124 },
  content: { gap: 4 },
});

export function MentionSuggestions({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (member: MemberSummary) => void;
}) {
  const { data } = useQuery(postEndpoints.suggestMentions, {
    query: { q: useDebouncedValue(query, 80) },
  });
  // The previous suggestions stay while the next ones load.
  const [members, setMembers] = useState(data?.items);
  if (data && data.items !== members) setMembers(data.items);

  if (!members) return null;
  if (members.length === 0)
    return (
      <Text variant="caption" color="secondaryText">
        Solo puedes mencionar a tus conexiones.
      </Text>
    );
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {members.map((member) => (
        <Touchable
          key={member.id}
          aria-label={`Mencionar a ${member.fullName}`}
          onPress={() => onSelect(member)}
        >
          <MemberHeadline
            member={member}
            avatarSize={34}
            details={[formatGradYear(member)]}
            linksToProfile={false}
          />
        </Touchable>
      ))}
    </ScrollView>
  );
}
