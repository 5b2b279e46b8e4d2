import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

import { type ButtonProps, ButtonRow } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onClose: () => void;
}

const useStyles = createStyles((colors) => ({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.surface,
  },
  content: { padding: 20, gap: 14 },
}));

/** A centred dialog; it is open while mounted. For a plain question use `requestConfirmation`. */
export function Dialog({
  title,
  message,
  confirmButton,
  cancelLabel = 'Cancelar',
  onClose,
  children,
}: DialogProps) {
  const styles = useStyles();
  return (
    <Overlay label={title} position="center" onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {message !== undefined && <Text color="secondaryText">{message}</Text>}
        {children}
        <ButtonRow
          buttons={[{ label: cancelLabel, variant: 'outline', onPress: onClose }, confirmButton]}
        />
      </ScrollView>
    </Overlay>
  );
}
