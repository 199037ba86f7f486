import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useAppearance';

import { useOnboardingFlow } from './OnboardingFlowProvider';

export function OnboardingHeader(): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const { closeReplay } = useOnboardingFlow();
  const stepNames = useNavigationState((state) => state.routeNames);
  const stepIndex = stepNames.indexOf(useRoute().name);
  return (
    <Row style={styles.header}>
      <View style={styles.buttonSlot}>
        {stepIndex > 0 && <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
      </View>
      <Column grow gap="md" style={styles.center}>
        <AppText variant="subtitle" align="center">
          Briskweek
        </AppText>
        <Row
          accessible
          role="img"
          aria-label={`Step ${stepIndex + 1} of ${stepNames.length}`}
          style={styles.segments}
        >
          {stepNames.map((name, index) => (
            <View
              key={name}
              style={[
                styles.segment,
                { backgroundColor: index <= stepIndex ? colors.primary : colors.border },
              ]}
            />
          ))}
        </Row>
      </Column>
      <View style={styles.buttonSlot}>
        {closeReplay && <IconButton icon="close" label="Close" onPress={closeReplay} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  buttonSlot: { width: MIN_TARGET_SIZE },
  center: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  segments: { justifyContent: 'center', gap: 6 },
  segment: { width: 34, height: 5, flexShrink: 1, borderRadius: RADIUS.bar },
});
