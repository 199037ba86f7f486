import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useOnboardingFlow } from '@/components/onboarding/OnboardingFlowProvider';
import { NEXT_BUTTON_PROPS, StepLayout } from '@/components/onboarding/StepLayout';
import { TrialResults } from '@/components/trial/TrialResults';
import { ActionButton } from '@/components/ui/ActionButton';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useAppearance';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';

function RestoreLink(): ReactNode {
  const navigation = useNavigation();
  const isReplay = useOnboardingFlow().closeReplay !== null;
  if (isReplay) return null;
  return (
    <TextButton
      label="Restore a backup"
      variant="body"
      color="textMuted"
      style={styles.link}
      onPress={() => navigation.navigate('RestoreBackup')}
    />
  );
}

export function TrialStepScreen({ navigation }: OnboardingScreenProps<'TrialStep'>): ReactNode {
  // With large text, a second pinned control would leave too little of the viewport.
  const isLinkPinned = !useIsLargeText();
  return (
    <StepLayout
      greeting="Welcome to your exercise tracker."
      title="Exercise made a difference"
      footer={
        <>
          {isLinkPinned && <RestoreLink />}
          <ActionButton
            {...NEXT_BUTTON_PROPS}
            onPress={() => navigation.navigate('SampleWeekStep')}
          />
        </>
      }
    >
      {/* The results hold no control, so keyboard scrolling in a browser needs a tab stop. */}
      <View tabIndex={Platform.OS === 'web' ? 0 : undefined}>
        <TrialResults isCompact />
      </View>
      {!isLinkPinned && <RestoreLink />}
    </StepLayout>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'center', marginTop: -SPACING.md } });
