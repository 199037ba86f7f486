import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { TouchTarget } from '@/components/ui/TouchTarget';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'gauge',
  History: 'chart-bar',
  Protocol: 'heart-pulse',
  Reports: 'file-document-outline',
  Settings: 'cog-outline',
};

/** iOS has no accessibility trait for 'tab'. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'textMuted';
          return (
            <TouchTarget
              key={key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              style={styles.tab}
              onPress={() => {
                const event = navigation.emit({
                  type: 'tabPress',
                  target: key,
                  canPreventDefault: true,
                });
                if (!event.defaultPrevented) navigation.navigate(name);
              }}
            >
              <View
                style={[
                  styles.icon,
                  { backgroundColor: isSelected ? colors.input : colors.surface },
                ]}
              >
                <AppIcon name={TAB_ICONS[name as keyof TabParams]} color={color} />
              </View>
              <AppText variant={isSelected ? 'labelStrong' : 'label'} color={color}>
                {name}
              </AppText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  icon: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
