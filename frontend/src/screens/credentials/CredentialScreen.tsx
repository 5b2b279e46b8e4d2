import { linkPaths, serverPaths } from '@reencuentro/contracts/links';
import { StyleSheet } from 'react-native';

import { CredentialCard } from '@/components/credentials/CredentialCard';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { openPath } from '@/navigation/open-path';
import { credentialQueryKey, fetchCredential, type StoredCredential } from '@/store/credentials';
import { useSchool } from '@/store/settings';

const styles = StyleSheet.create({ benefitsCard: { paddingVertical: 6 } });

export function CredentialScreen() {
  const host = useSchool().publicUrl.replace(/^https?:\/\//, '');
  const { result, error, refetch } = useCachedQuery(
    credentialQueryKey,
    async () => ({ value: await fetchCredential() }),
    { isPersistent: true },
  );
  return (
    <Screen title="Credencial">
      <ScrollContent>
        <QueryView
          query={{ data: result?.value as StoredCredential | undefined, error, refetch }}
          notFoundTitle="Solo las cuentas de exalumnos tienen credencial"
        >
          {(credential) => (
            <>
              <CredentialCard credential={credential} />
              <Card style={styles.benefitsCard}>
                <MenuRow
                  icon="gift"
                  label="Ver beneficios"
                  onPress={() => openPath(`${linkPaths.opportunities}?type=benefit`)}
                />
              </Card>
              <Text variant="caption" color="secondaryText" align="center">
                {`Cualquier persona puede verificarla: basta con escanear el QR o escribir el código en ${host}${serverPaths.verify}`}
              </Text>
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
