import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { IconButton } from '@/components/ui/IconButton';
import { SectionCard } from '@/components/ui/SectionCard';
import { formatCount } from '@/domain/plurals';
import { calculateWalkingMinutes } from '@/domain/week/weekProgress';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface TargetCardProps {
  targetMetH: number;
  isEdited: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function TargetCard({ targetMetH, isEdited, onStep }: TargetCardProps): ReactNode {
  const walkingText = `${calculateWalkingMinutes(targetMetH)} minutes of walking a week`;
  useAnnouncement(isEdited ? `${formatCount(targetMetH, 'MET-hour')}, or ${walkingText}` : null);
  return (
    <SectionCard isTinted title="Your target" gap="md">
      <Column aria-live="polite" gap="none">
        <Row spaceBetween>
          <IconButton isOutlined icon="minus" label="1 MET-hour less" onPress={() => onStep(-1)} />
          <AppText testID="target-value" variant="display">
            {targetMetH}
          </AppText>
          <IconButton isOutlined icon="plus" label="1 MET-hour more" onPress={() => onStep(1)} />
        </Row>
        <AppText color="textMuted" align="center">
          {targetMetH === 1 ? 'MET-hour' : 'MET-hours'}, or
        </AppText>
        <AppText variant="bodyStrong" align="center">
          {walkingText}
        </AppText>
      </Column>
      <AppText variant="caption" color="textMuted">
        Ask your care team what suits you. A change applies from this week on, and past weeks keep
        the target they had.
      </AppText>
    </SectionCard>
  );
}
