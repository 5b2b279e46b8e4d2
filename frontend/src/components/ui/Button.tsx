import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, metrics } from '@/constants/theme';
import { createStyles, useTheme } from '@/contexts/theme';
import { useAction } from '@/hooks/useAction';
import { useConnectivityStore } from '@/store/connectivity';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const labelColors = {
  primary: 'onPrimary',
  outline: 'text',
  danger: 'error',
  link: 'primaryText',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending the button is busy; a rejection shows a toast. */
  onPress: () => unknown;
  variant?: keyof typeof labelColors;
  size?: 'regular' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Disabled while offline. */
  requiresNetwork?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: metrics.touchTarget, justifyContent: 'center', maxWidth: '100%' },
  pill: { borderRadius: 24, borderWidth: 2, borderColor: 'transparent', justifyContent: 'center' },
  regular: { minHeight: metrics.inputHeight, paddingHorizontal: 16, paddingVertical: 6 },
  small: { minHeight: 36, paddingHorizontal: 12, paddingVertical: 4 },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.surface, borderColor: colors.primary },
  danger: { backgroundColor: colors.errorContainer },
  link: { paddingHorizontal: 0, minHeight: 0, borderWidth: 0 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  invisible: { opacity: 0 },
}));

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', size = 'regular', icon, requiresNetwork = false } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [handlePress, isRunning] = useAction(() => props.onPress());
  const lacksNetwork = useConnectivityStore((state) => requiresNetwork && state.isOffline);
  const isBusy = props.isBusy || isRunning;
  const isDisabled = props.isDisabled || lacksNetwork;
  const color = labelColors[variant];

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[styles.target, isDisabled && styles.disabled, props.style]}
    >
      <View style={[styles.pill, styles[size], styles[variant]]}>
        <Row gap={6} justify="center" style={isBusy && styles.invisible}>
          {icon && <Icon name={icon} size={size === 'small' ? 15 : 17} color={color} />}
          <Text
            variant={size === 'small' ? 'caption' : 'body'}
            weight="semibold"
            color={color}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </Row>
        {isBusy && (
          <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Touchable>
  );
}

const rowStyles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });

/** Buttons side by side; they stack when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: (ButtonProps | false)[] }) {
  return (
    <Row gap={10} canWrap>
      {buttons.map(
        (button) => button && <Button key={button.label} style={rowStyles.button} {...button} />,
      )}
    </Row>
  );
}
