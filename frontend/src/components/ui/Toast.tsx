import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { metrics } from '@/constants/theme';
import { createStyles } from '@/contexts/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const useStyles = createStyles((colors) => ({
  toast: {
    maxWidth: metrics.columnWidth,
    // Leaves the header's back and action buttons uncovered.
    marginHorizontal: 52,
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.chipBackground,
    backgroundColor: colors.surface,
    boxShadow: '0px 6px 20px rgba(0, 0, 0, 0.18)',
  },
  message: { flexShrink: 1 },
}));

function ToastPill({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  if (!isVisible) return null;
  const isError = type === 'error';
  return (
    <Row role="alert" gap={10} style={styles.toast}>
      <Icon
        name={isError ? 'alert' : 'check-circle-fill'}
        size={18}
        color={isError ? 'error' : 'primaryText'}
      />
      <Text variant="caption" weight="medium" style={styles.message}>
        {text1}
      </Text>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastPill {...params} />,
  error: (params) => <ToastPill {...params} />,
};

/** Shows what `showToast` sends. */
export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + 10} />;
}
