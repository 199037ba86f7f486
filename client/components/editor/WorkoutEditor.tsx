import { StackActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { DeleteWorkoutButton } from '@/components/workout/DeleteWorkoutButton';
import { useWorkoutActions } from '@/components/workout/useWorkoutActions';
import { formatOverlapMessage } from '@/components/workout/workoutText';
import { SPACING } from '@/constants/spacing';
import { getDeviceDate } from '@/domain/calendar/dates';
import { hasOptionalValues, OPTIONAL_FIELDS } from '@/domain/workout/workoutForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { RootScreenProps } from '@/navigation/routes';
import type { EditorSetup } from '@/usecases/workout/loadEditorSetup';

import { ActivityChips } from './ActivityChips';
import { DraftNotice } from './DraftNotice';
import { DurationCard } from './DurationCard';
import { EditorFooter } from './EditorFooter';
import { getActionAfterAdd, getActionAfterDelete } from './exitActions';
import { ImportedFields } from './ImportedFields';
import { LiveResult } from './LiveResult';
import { MoreDetailsCard } from './MoreDetailsCard';
import { StartCard } from './StartCard';
import { useCurrentMinute } from './useCurrentMinute';
import { useEditorLayout } from './useEditorLayout';
import { useFieldFocus } from './useFieldFocus';
import { useVisibleErrors } from './useVisibleErrors';
import { useWorkoutForm } from './useWorkoutForm';
import { useWorkoutPreview } from './useWorkoutPreview';

interface WorkoutEditorProps extends Pick<RootScreenProps<'WorkoutEditor'>, 'navigation'> {
  setup: EditorSetup;
  header: ReactNode;
}

export function WorkoutEditor({ setup, header, navigation }: WorkoutEditorProps): ReactNode {
  const { workoutId, storedWorkout, suggestions, initialForm } = setup;
  const now = useCurrentMinute();
  const { form, updateForm, hasChanges, draft } = useWorkoutForm(setup, now);
  const preview = useWorkoutPreview(setup, form, now);
  const { visibleErrors, changeText, revealErrors } = useVisibleErrors(preview.errors, updateForm);
  const layout = useEditorLayout();
  const { visibleHeight, isResultPinned, isHeaderPinned } = layout;
  const { scrollRef, contentRef, registerField, focusField } = useFieldFocus(visibleHeight);
  const { discardDialog, confirmDiscard, exitScreen } = useDiscardGuard(
    hasChanges,
    draft.discardOwnDraft,
  );
  // Undefined until the user toggles More details or the form first has a value in it.
  const [isExpanded, setIsExpanded] = useState<boolean>();
  if (isExpanded === undefined && hasOptionalValues(form)) setIsExpanded(true);

  const { saveWithUndo } = useWorkoutActions();
  const saveAction = useAsyncAction('saveWorkout', async () => {
    Keyboard.dismiss();
    const { weekChange } = await saveWithUndo({ workoutId, form, draftId: draft.draftId });
    exitScreen(
      storedWorkout
        ? StackActions.pop()
        : getActionAfterAdd(navigation.getState(), weekChange.weekStartDate, getDeviceDate(now)),
    );
  });

  function submitForm(): void {
    const [invalidField] = preview.invalidFields;
    if (!invalidField) return void saveAction.runAction();
    revealErrors();
    if (OPTIONAL_FIELDS.some((field) => preview.errors[field])) setIsExpanded(true);
    focusField(invalidField);
  }

  function toggleDetails(): void {
    setIsExpanded(!isExpanded);
    // The fields would otherwise open behind the footer.
    if (!isExpanded) focusField('detailsToggle');
  }

  const fieldHandlers = { registerField, changeText, revealErrors };
  const sectionProps = { form, evaluation: preview, visibleErrors, updateForm, fieldHandlers };
  const overlapNotice = preview.overlappingWorkout && (
    <InlineNotice tone="warning" message={formatOverlapMessage(preview.overlappingWorkout)} />
  );

  return (
    <ScreenLayout
      hidesSnackbar
      isFooterRaised
      scrollRef={scrollRef}
      header={isHeaderPinned && header}
      footer={
        <EditorFooter
          preview={preview}
          layout={layout}
          hasSaveFailed={saveAction.hasFailed}
          onSave={submitForm}
        />
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {!isHeaderPinned && header}
        <DraftNotice
          draft={draft}
          now={now}
          onAcceptOffer={() => confirmDiscard(draft.acceptOffer)}
        />
        <ActivityChips
          selectedKey={form.activityType}
          suggestions={suggestions}
          updateForm={updateForm}
        />
        {storedWorkout?.source === 'health' ? (
          <>
            <ImportedFields {...sectionProps} />
            {overlapNotice}
          </>
        ) : (
          <>
            <DurationCard
              text={form.duration}
              error={visibleErrors.duration}
              updateForm={updateForm}
              {...fieldHandlers}
            />
            <StartCard
              start={preview.workout.start}
              originalStart={initialForm.start}
              now={now}
              error={visibleErrors.start}
              updateForm={updateForm}
              registerField={registerField}
            />
            {overlapNotice}
            <MoreDetailsCard
              isExpanded={Boolean(isExpanded)}
              onToggle={toggleDetails}
              {...sectionProps}
            />
          </>
        )}
        {!isResultPinned && (
          <SectionCard>
            <LiveResult preview={preview} />
          </SectionCard>
        )}
        {draft.hasWriteFailed && (
          <InlineNotice
            tone="warning"
            message="A draft could not be kept. Save this workout before you leave the app."
          />
        )}
        {storedWorkout && (
          <DeleteWorkoutButton
            workoutId={workoutId}
            onDeleted={() => exitScreen(getActionAfterDelete(navigation.getState()))}
          />
        )}
      </View>
      {discardDialog}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
