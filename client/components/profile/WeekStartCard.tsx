import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { getWeekdayName } from '@/domain/calendar/dateFormats';
import { useIsLargeText } from '@/hooks/useAppearance';

import type { ProfileDraft } from './useProfileDraft';

/** Monday to Sunday. */
const WEEK_STARTS = [1, 2, 3, 4, 5, 6, 0];

interface WeekStartCardProps extends Pick<ProfileDraft, 'setForm'> {
  selectedWeekStart: number;
}

export const WeekStartCard = memo(function WeekStartCard({
  selectedWeekStart,
  setForm,
}: WeekStartCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <SectionCard title="Week starts on">
      <Row wrap role="radiogroup" aria-label="Week starts on">
        {WEEK_STARTS.map((weekStart) => (
          <ChoiceChip
            key={weekStart}
            grow
            style={isLargeText ? styles.fullWidth : styles.halfWidth}
            label={getWeekdayName(weekStart)}
            isSelected={weekStart === selectedWeekStart}
            onPress={() => setForm((form) => ({ ...form, weekStart }))}
          />
        ))}
      </Row>
    </SectionCard>
  );
});

const styles = StyleSheet.create({
  halfWidth: { flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
});
