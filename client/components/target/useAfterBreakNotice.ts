import { useNavigation } from '@react-navigation/native';

import type { HomeNotice } from '@/components/home/types';
import { getEndedMedicalBreak, shouldOfferLowerTarget } from '@/domain/week/weekPlan';
import { useCurrentWeek } from '@/store/selectors';

const REASON_SENTENCES = {
  unwell: 'You were unwell last week.',
  hospital: 'You were in hospital last week.',
};

/** Returns a notice throughout the week that follows illness or a hospital stay. */
export function useAfterBreakNotice(): HomeNotice | null {
  const navigation = useNavigation();
  const week = useCurrentWeek();
  const reason = getEndedMedicalBreak(week);
  if (!reason) return null;
  return {
    icon: 'stethoscope',
    title: 'Check with your care team',
    message: `${REASON_SENTENCES[reason]} Ask them what exercise suits you now.`,
    actions: shouldOfferLowerTarget(week)
      ? [{ label: 'Lower your target', onPress: () => navigation.navigate('WeeklyTarget') }]
      : undefined,
  };
}
