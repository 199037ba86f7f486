import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CalculationSteps } from '@/components/calculation/CalculationSteps';
import { ActionButton } from '@/components/ui/ActionButton';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { useWorkoutChoices } from '@/components/workout/useWorkoutChoices';
import type { Workout } from '@/domain/workout/workout';

export function CalculationCard({ workout }: { workout: Workout }): ReactNode {
  const navigation = useNavigation();
  const { chooseEnergy } = useWorkoutChoices();
  const { source, energyKcal, metOverride, isEnergyIgnored } = workout;
  return (
    <SectionCard title="How it is worked out" gap="md">
      <CalculationSteps input={workout} />
      {source === 'health' && energyKcal !== null && metOverride === null && (
        <ActionButton
          variant="secondary"
          label={isEnergyIgnored ? 'Use the calories' : 'Ignore the calories'}
          onPress={() => chooseEnergy(workout, isEnergyIgnored ? 'use' : 'ignore')}
        />
      )}
      <TextButton
        label="Why this number?"
        onPress={() => navigation.navigate('Calculation', { input: workout })}
      />
    </SectionCard>
  );
}
