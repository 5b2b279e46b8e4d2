import { reloadAppAsync } from 'expo';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { createStyles } from '@/contexts/theme';

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));

/** Restarting also recovers a browser tab whose on-demand code was replaced by an upgrade. */
export function CrashFallback() {
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="alert"
        title="Algo salió mal"
        message="Tu cuenta y tus borradores están a salvo."
        action={{ label: 'Reiniciar Reencuentro', onPress: () => reloadAppAsync() }}
      />
    </View>
  );
}
