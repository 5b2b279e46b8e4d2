import type { ComponentProps, PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

const useStyles = createStyles((colors) => ({
  ring: { padding: 4, borderRadius: metrics.pillRadius, backgroundColor: colors.primary },
  photo: { borderRadius: metrics.pillRadius, overflow: 'hidden' },
}));

/** The large avatar of a profile or a credential. `children` are drawn over it. */
export function Portrait({
  member,
  children,
}: PropsWithChildren<Pick<ComponentProps<typeof Avatar>, 'member'>>) {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <View style={styles.photo}>
        <Avatar member={member} size={116} />
        {children}
      </View>
    </View>
  );
}
