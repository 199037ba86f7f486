import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TARGET_SIZE } from '@/constants/spacing';
import { clampToRange } from '@/domain/input/limits';
import { formatCount } from '@/domain/plurals';
import { PROTOCOL_TARGET_RANGES, type ProtocolTargetName } from '@/domain/week/protocol';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useAppearance';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useAppContext, useSettings } from '@/store/selectors';
import { updateSettings } from '@/usecases/profile/updateSettings';

const THUMB_SIZE = 28;
const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TargetSliderProps {
  name: ProtocolTargetName;
  label: string;
  /** Singular. */
  unit: string;
}

export function TargetSlider({ name, label, unit }: TargetSliderProps): ReactNode {
  const context = useAppContext();
  const colors = useColors();
  const range = PROTOCOL_TARGET_RANGES[name];
  const storedValue = useSettings()[name];
  // Displayed at once, so that a tap made before the previous commit is not lost.
  const [pendingValue, setPendingValue] = useState<number | null>(null);
  if (pendingValue === storedValue) setPendingValue(null);
  const value = pendingValue ?? storedValue;
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const isSlidingRef = useRef(false);
  const valueText = formatCount(value, unit);
  const sliderLabel = `Weekly target in ${unit}s`;
  useAnnouncement(pendingValue === null ? null : valueText);

  const saveTarget = useReportedAction('updateSettings', async (requestedValue: number) => {
    const target = clampToRange(Math.round(requestedValue), range);
    setPendingValue(target);
    setDraggedValue(null);
    try {
      await updateSettings(context, { [name]: target });
    } catch (error) {
      setPendingValue(null);
      throw error;
    }
  });

  // VoiceOver cannot adjust the native slider, and TalkBack's adjustments emit no `onSlidingComplete`.
  const adjustableProps: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: sliderLabel,
    accessibilityValue: { text: valueText },
    accessibilityActions: ADJUSTABLE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      saveTarget(value + (nativeEvent.actionName === 'increment' ? range.step : -range.step)),
  };

  return (
    <Column gap="xs">
      <Row wrap spaceBetween gap="xs">
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText aria-live="polite">{formatCount(draggedValue ?? value, unit)}</AppText>
      </Row>
      <Row gap="md">
        <IconButton
          isOutlined
          icon="minus"
          label={`Fewer ${unit}s`}
          onPress={() => saveTarget(value - range.step)}
        />
        <View style={styles.slider} {...(Platform.OS !== 'web' && adjustableProps)}>
          <Slider
            tapToSeek
            importantForAccessibility="no-hide-descendants"
            // Only the browser reads the aria-* props.
            aria-label={sliderLabel}
            aria-valuemin={range.min}
            aria-valuemax={range.max}
            aria-valuenow={value}
            aria-valuetext={valueText}
            minimumValue={range.min}
            maximumValue={range.max}
            step={range.step}
            value={value}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            thumbSize={THUMB_SIZE}
            style={styles.slider}
            onSlidingStart={() => {
              isSlidingRef.current = true;
            }}
            // A hardware keyboard changes the value without a slide.
            onValueChange={(newValue) =>
              isSlidingRef.current ? setDraggedValue(Math.round(newValue)) : saveTarget(newValue)
            }
            onSlidingComplete={(newValue) => {
              isSlidingRef.current = false;
              saveTarget(newValue);
            }}
          />
        </View>
        <IconButton
          isOutlined
          icon="plus"
          label={`More ${unit}s`}
          onPress={() => saveTarget(value + range.step)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The library applies `style` to a wrapper. The row direction stretches the control inside it.
  slider: { flex: 1, flexDirection: 'row', height: MIN_TARGET_SIZE },
});
