import type { ReactNode } from 'react';

import { HeartRateZoneCard } from '@/components/protocol/HeartRateZoneCard';
import { TargetMeter } from '@/components/protocol/TargetMeter';
import { TargetSlider } from '@/components/protocol/TargetSlider';
import { SnapshotBoundary } from '@/components/startup/SnapshotBoundary';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { formatWeekRange } from '@/domain/calendar/dateFormats';
import { HIGH_INTENSITY_MET, HIGH_INTENSITY_ZONE_MINUTES } from '@/domain/scoring/met';
import { useCurrentWeek, useSettings, useToday } from '@/store/selectors';

export function ProtocolScreen(): ReactNode {
  const { summary } = useCurrentWeek();
  const { weekStartDate, hiSessions, z4Min, z5Min, hasHeartRateSamples } = summary;
  const { protocolSessionTarget, protocolZoneMinTarget } = useSettings();
  const weekRange = formatWeekRange(weekStartDate, useToday());
  return (
    <ScreenLayout header={<ScreenHeader title="Protocol" caption={weekRange} />}>
      <SnapshotBoundary>
        <SectionCard isTinted title="Hard exercise this week" gap="lg">
          <Column>
            <TargetMeter
              label="High-intensity sessions"
              value={hiSessions}
              target={protocolSessionTarget}
            />
            <AppText variant="caption" color="textMuted">
              A workout counts at {HIGH_INTENSITY_MET} MET or more, or with at least{' '}
              {HIGH_INTENSITY_ZONE_MINUTES} minutes in heart-rate zones 4 and 5.
            </AppText>
          </Column>
          <Column>
            <TargetMeter
              label="Minutes in heart-rate zones 4 and 5"
              value={hasHeartRateSamples ? z4Min + z5Min : null}
              target={protocolZoneMinTarget}
            />
            <AppText variant="caption" color="textMuted">
              Zone minutes need a watch that records your heart rate. Workouts added by hand have
              none.
            </AppText>
          </Column>
        </SectionCard>
        <InlineNotice message="The visceral fat protocol was not part of the trial, and it measures no fat. Talk to your care team before you start hard exercise." />
        <SectionCard title="Your weekly targets" gap="md">
          <TargetSlider name="protocolSessionTarget" label="High intensity" unit="session" />
          <TargetSlider name="protocolZoneMinTarget" label="Zones 4 and 5" unit="minute" />
        </SectionCard>
        <HeartRateZoneCard summary={summary} />
      </SnapshotBoundary>
    </ScreenLayout>
  );
}
