import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { AppIcon } from './AppIcon';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because the platform control is smaller than the minimum target. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  const colors = useColors();
  const trackStyle = {
    backgroundColor: isOn ? colors.primary : colors.input,
    borderColor: isOn ? colors.primary : colors.outline,
  };
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailingIcon={null}
      onPress={() => onChange(!isOn)}
      value={
        <View style={[styles.track, isOn && styles.trackOn, trackStyle]}>
          <View
            style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.outline }]}
          >
            {isOn && <AppIcon name="check" size={16} color="primary" />}
          </View>
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderWidth: 1, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
