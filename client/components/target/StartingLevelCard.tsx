import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/spacing';
import { formatMetHours } from '@/domain/scoring/rounding';
import type { WeekAverage } from '@/domain/week/weekAverage';
import { useReportedAction } from '@/hooks/useReportedAction';
import { useSetSnackbar } from '@/hooks/useSnackbar';
import { useAppContext, useSettings } from '@/store/selectors';
import { updateSettings } from '@/usecases/profile/updateSettings';

import { EstimateDialog } from './EstimateDialog';

function formatAverage({ meanMetH, weekCount }: WeekAverage): string {
  const subject = weekCount === 1 ? 'full week came to' : `${weekCount} full weeks averaged`;
  return `Your first ${subject} ${formatMetHours(meanMetH)} MET-hours.`;
}

/** Stores each change at once, so that the level can be edited without setting a target. */
export function StartingLevelCard({ average }: { average: WeekAverage | null }): ReactNode {
  const context = useAppContext();
  const setSnackbar = useSetSnackbar();
  const storedMetH = useSettings().startingLevelMetH;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const storedText = storedMetH === null ? null : formatMetHours(storedMetH);
  const proposal = average && formatMetHours(average.meanMetH) !== storedText ? average : null;

  const restoreLevel = useReportedAction('setStartingLevel', () =>
    updateSettings(context, { startingLevelMetH: storedMetH }),
  );

  async function saveLevel(startingLevelMetH: number | null): Promise<void> {
    await updateSettings(context, { startingLevelMetH });
    setSnackbar({
      text: `Starting level ${startingLevelMetH === null ? 'removed' : 'saved'}.`,
      action: { label: 'Undo', onPress: restoreLevel },
    });
  }
  const selectLevel = useReportedAction('setStartingLevel', saveLevel);

  return (
    <SectionCard title="Your starting level">
      {storedText === null && !proposal && (
        <AppText color="textMuted">
          How active you were at first. History and reports show your change from it.
        </AppText>
      )}
      {storedText !== null && (
        <AppText testID="starting-level" variant="figure">
          {storedText}
          <AppText color="textMuted"> MET-hours a week</AppText>
        </AppText>
      )}
      {proposal && (
        <>
          <AppText>{formatAverage(proposal)}</AppText>
          <ActionButton
            variant="secondary"
            label={`Use ${formatMetHours(proposal.meanMetH)} as my starting level`}
            onPress={() => selectLevel(proposal.meanMetH)}
          />
        </>
      )}
      <Row wrap gap="none" style={styles.links}>
        <TextButton
          label={storedText === null ? 'Enter my own estimate' : 'Change level'}
          onPress={() => setIsDialogOpen(true)}
        />
        {storedText !== null && (
          <TextButton label="Remove level" onPress={() => selectLevel(null)} />
        )}
      </Row>
      {isDialogOpen && (
        <EstimateDialog
          storedMetH={storedMetH}
          onSave={saveLevel}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ links: { columnGap: SPACING.xl, marginVertical: -SPACING.sm } });
