import { BlurView } from 'expo-blur';
import { selectionAsync } from 'expo-haptics';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { metrics } from '@/constants/theme';
import { createStyles, useTheme } from '@/contexts/theme';

import { tabs } from './routes';
import type { TabName } from './types';

const BAR_RADIUS = metrics.tabBarHeight / 2;
// In a narrower window, the longest label already fills its tab.
const MIN_LABEL_SCALING_WIDTH = 360;

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    left: metrics.screenMargin,
    right: metrics.screenMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: metrics.columnWidth - 2 * metrics.screenMargin,
    height: metrics.tabBarHeight,
    borderRadius: BAR_RADIUS,
    // The ring separates the bar from a card of the same colour in the dark theme.
    boxShadow: `0px 4px 14px rgba(0, 0, 0, 0.16), 0px 0px 0px 1px ${colors.chipBackground}`,
  },
  blur: { ...StyleSheet.absoluteFill, borderRadius: BAR_RADIUS, overflow: 'hidden' },
  // Keeps the labels' contrast above 4.5 over any photo.
  tint: { flex: 1, backgroundColor: colors.surface, opacity: 0.82 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: BAR_RADIUS,
  },
  glow: {
    borderRadius: 12,
    backgroundColor: `${colors.primary}33`,
    boxShadow: `0px 0px 12px 4px ${colors.primary}4d`,
  },
}));

export function TabBar({
  activeTab,
  onSelect,
}: {
  activeTab: string | undefined;
  onSelect: (tab: TabName) => void;
}) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const canScaleLabels = useWindowDimensions().width >= MIN_LABEL_SCALING_WIDTH;

  function selectTab(name: TabName) {
    void selectionAsync();
    onSelect(name);
  }

  return (
    <View
      role="navigation"
      style={[styles.container, { bottom: insets.bottom + metrics.tabBarOffset }]}
    >
      <View role="tablist" aria-label="Secciones" style={styles.bar}>
        <BlurView aria-hidden intensity={60} tint={scheme} style={styles.blur}>
          <View style={styles.tint} />
        </BlurView>
        {tabs.map(({ name, title, icon }) => {
          const isActive = name === activeTab;
          const color = isActive ? 'primaryText' : 'text';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => selectTab(name)}
              style={styles.tab}
            >
              <View style={isActive && styles.glow}>
                <Icon name={icon} size={22} color={color} />
              </View>
              <Text
                variant="tabLabel"
                color={color}
                numberOfLines={1}
                allowFontScaling={canScaleLabels}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
