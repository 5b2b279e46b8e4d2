import { useNavigation } from '@react-navigation/native';
import { connectionEndpoints } from '@reencuentro/contracts/connections';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { useQuery } from '@/hooks/useQuery';
import { formatNumber } from '@/utils/text';

/** Links to the member's connections and to the requests that wait for an answer. */
export function ConnectionLinks() {
  const navigation = useNavigation();
  const requestCount = useQuery(connectionEndpoints.countConnectionRequests, {}).data?.requestCount;
  return (
    <Row canWrap>
      <Chip
        label="Mis conexiones"
        tone="raised"
        onPress={() => navigation.navigate('Connections')}
      />
      <Chip
        label={requestCount ? `Solicitudes (${formatNumber(requestCount)})` : 'Solicitudes'}
        tone={requestCount ? 'selected' : 'raised'}
        onPress={() => navigation.navigate('ConnectionRequests')}
      />
    </Row>
  );
}
