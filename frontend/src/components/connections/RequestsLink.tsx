import { useNavigation } from '@react-navigation/native';
import { connectionEndpoints } from '@reencuentro/contracts/connections';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useQuery } from '@/hooks/useQuery';
import { formatNumber } from '@/utils/text';

const styles = StyleSheet.create({ link: { marginLeft: 'auto' } });

/** Opens the connection requests that wait for an answer; it goes at the end of a row. */
export function RequestsLink() {
  const navigation = useNavigation();
  const requestCount = useQuery(connectionEndpoints.countConnectionRequests, {}).data?.requestCount;
  return (
    <Button
      label={requestCount ? `Solicitudes (${formatNumber(requestCount)})` : 'Solicitudes'}
      variant="link"
      size="small"
      onPress={() => navigation.navigate('ConnectionRequests')}
      style={styles.link}
    />
  );
}
