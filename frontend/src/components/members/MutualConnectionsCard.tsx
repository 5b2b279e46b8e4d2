import { useNavigation } from '@react-navigation/native';
import { memberEndpoints, type Profile } from '@reencuentro/contracts/members';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { usePagedList } from '@/hooks/usePagedList';
import { useEntity } from '@/store/cache';
import { memberEntity } from '@/store/members';
import { formatCount, formatGradYear } from '@/utils/text';

import { MemberHeadline } from './MemberHeadline';

const PREVIEW_COUNT = 3;

function MutualConnection({ id }: { id: string }) {
  const member = useEntity(memberEntity, id);
  return member && <MemberHeadline member={member} details={[formatGradYear(member)]} />;
}

export function MutualConnectionsCard({
  profile: { id, mutualConnectionCount },
}: {
  profile: Profile;
}) {
  const navigation = useNavigation();
  const { ids = [] } = usePagedList(memberEntity, memberEndpoints.listMutualConnections, {
    params: { id },
  });
  const previewIds = ids.slice(0, PREVIEW_COUNT);
  return (
    <Card title={`${formatCount(mutualConnectionCount, 'conexión', 'conexiones')} en común`}>
      {previewIds.map((memberId) => (
        <MutualConnection key={memberId} id={memberId} />
      ))}
      {mutualConnectionCount > previewIds.length && (
        <Button
          label="Ver todas"
          variant="link"
          onPress={() => navigation.navigate('MutualConnections', { id })}
        />
      )}
    </Card>
  );
}
