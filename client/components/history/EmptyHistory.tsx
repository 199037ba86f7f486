import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { SectionCard } from '@/components/ui/SectionCard';

export function EmptyHistory(): ReactNode {
  const navigation = useNavigation();
  return (
    <SectionCard gap="md">
      <IconBadge name="chart-bar" />
      <AppText variant="heading" headingLevel={2}>
        No weeks yet
      </AppText>
      <AppText color="textMuted">
        After your first workout, each week appears here with its total and zone. You can add past
        workouts too.
      </AppText>
      <ActionButton
        icon="plus"
        label="Add workout"
        onPress={() => navigation.navigate('WorkoutEditor', {})}
      />
    </SectionCard>
  );
}
