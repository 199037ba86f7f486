import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/FlexLayout';
import { IconButton } from '@/components/ui/IconButton';
import { SectionCard } from '@/components/ui/SectionCard';
import { REPORT_WEEK_RANGE } from '@/domain/report/buildReport';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const PRESET_WEEK_COUNTS = [REPORT_WEEK_RANGE.min, 4, REPORT_WEEK_RANGE.max];
const SINGLE_WEEK_LABEL = 'This week';

interface PeriodPickerProps {
  weekCount: number;
  onChange: (weekCount: number) => void;
}

export const PeriodPicker = memo(function PeriodPicker({
  weekCount,
  onChange,
}: PeriodPickerProps): ReactNode {
  const label = weekCount === 1 ? SINGLE_WEEK_LABEL : `Last ${weekCount} weeks`;
  useAnnouncement(label);
  return (
    <SectionCard title="Period">
      <Row spaceBetween>
        <IconButton
          isOutlined
          icon="minus"
          label="One week fewer"
          disabled={weekCount === REPORT_WEEK_RANGE.min}
          onPress={() => onChange(weekCount - 1)}
        />
        <AppText aria-live="polite" variant="heading" align="center">
          {label}
        </AppText>
        <IconButton
          isOutlined
          icon="plus"
          label="One week more"
          disabled={weekCount === REPORT_WEEK_RANGE.max}
          onPress={() => onChange(weekCount + 1)}
        />
      </Row>
      <Row wrap role="radiogroup" aria-label="Period">
        {PRESET_WEEK_COUNTS.map((count) => (
          <ChoiceChip
            key={count}
            grow
            label={count === 1 ? SINGLE_WEEK_LABEL : `${count} weeks`}
            isSelected={count === weekCount}
            onPress={() => onChange(count)}
          />
        ))}
      </Row>
    </SectionCard>
  );
});
