import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { FormLayout } from '@/components/ui/FormLayout';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { SectionCard } from '@/components/ui/SectionCard';
import { DeleteWorkoutButton } from '@/components/workout/DeleteWorkoutButton';
import { formatOverlapMessage } from '@/components/workout/workoutText';
import { getDeviceDate } from '@/domain/calendar/dates';
import { FORM_FIELDS, hasOptionalValues, OPTIONAL_FIELDS } from '@/domain/workout/workoutForm';
import { useFormFields } from '@/hooks/useFormFields';
import { useIsEarlierMessage } from '@/hooks/useSnackbar';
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
import type { FocusTarget } from './types';
import { useCurrentMinute } from './useCurrentMinute';
import { useDiscardMessage } from './useDiscardMessage';
import { useEditorLayout } from './useEditorLayout';
import { useWorkoutForm } from './useWorkoutForm';
import { useWorkoutPreview } from './useWorkoutPreview';
import { useWorkoutSave } from './useWorkoutSave';

interface WorkoutEditorProps {
  setup: EditorSetup;
  header: ReactNode;
}

export function WorkoutEditor({ setup, header }: WorkoutEditorProps): ReactNode {
  const { workoutId, originalWorkout, suggestions, initialForm } = setup;
  const navigation = useNavigation<RootScreenProps<'WorkoutEditor'>['navigation']>();
  const now = useCurrentMinute();
  const today = getDeviceDate(now);
  const formState = useWorkoutForm(setup);
  const { request, updateForm, earlierDraft } = formState;
  const { form } = request;
  const preview = useWorkoutPreview(request, now);
  const { scrollRef, visibleErrors, controller, validateForm } = useFormFields<FocusTarget>(
    FORM_FIELDS,
    preview.errors,
    { showsInitialErrors: true },
  );

  const reportDiscard = useDiscardMessage();
  const { discardDialog, confirmDiscard, exitScreen } = useDiscardGuard(
    formState.hasChanges && !preview.isDeleted,
    () => {
      formState.discardOwnDraft();
      reportDiscard(request);
    },
  );
  const { requestSave, hasSaveFailed, oldDateDialog } = useWorkoutSave(
    formState,
    initialForm,
    today,
    (weekStartDate) =>
      exitScreen(
        originalWorkout
          ? StackActions.pop()
          : getActionAfterAdd(navigation.getState(), weekStartDate, today),
      ),
  );

  const layout = useEditorLayout(hasSaveFailed);
  const { isResultPinned, isHeaderPinned } = layout;
  // Undefined until the user toggles More details or the form first has a value in it.
  const [isExpanded, setIsExpanded] = useState<boolean>();
  if (isExpanded === undefined && hasOptionalValues(form)) setIsExpanded(true);
  const isEarlierMessage = useIsEarlierMessage();

  const submitForm = useLatestCallback(() => {
    if (validateForm()) requestSave(preview);
    else if (OPTIONAL_FIELDS.some((field) => preview.errors[field])) setIsExpanded(true);
  });

  function confirmReplacement(replaceForm: () => void): void {
    confirmDiscard(() => {
      if (formState.hasChanges) reportDiscard(request);
      replaceForm();
    });
  }

  function toggleDetails(): void {
    setIsExpanded(!isExpanded);
    // The fields would otherwise open behind the footer.
    if (!isExpanded) controller.focusField('detailsToggle');
  }

  const sectionProps = { form, evaluation: preview, visibleErrors, updateForm, controller };
  const { overlappingWorkout, workouts } = preview;
  const overlapNotice = overlappingWorkout && !preview.errors.duration && (
    <InlineNotice
      tone="warning"
      message={formatOverlapMessage(overlappingWorkout, { includesDate: workouts.length > 1 })}
    />
  );

  return (
    <FormLayout
      hidesSnackbar={isEarlierMessage}
      isFooterRaised
      scrollRef={scrollRef}
      header={isHeaderPinned && header}
      footer={
        <EditorFooter
          preview={preview}
          layout={layout}
          hasSaveFailed={hasSaveFailed}
          onSave={submitForm}
        />
      }
    >
      {!isHeaderPinned && header}
      {earlierDraft && <DraftNotice draft={earlierDraft} confirmDiscard={confirmReplacement} />}
      {form.replacedRecord && (
        <InlineNotice message="Enter how long you really exercised. This counts instead of the recording from your watch." />
      )}
      <ActivityChips
        selectedKey={form.activityType}
        suggestions={suggestions}
        updateForm={updateForm}
      />
      {originalWorkout?.source === 'health' ? (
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
            controller={controller}
          />
          <StartCard setup={setup} loggedDates={preview.loggedDates} now={now} {...sectionProps} />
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
      {formState.hasDraftWriteFailed && (
        <InlineNotice
          tone="warning"
          message="A draft could not be kept. Save this workout before you leave the app."
        />
      )}
      {originalWorkout && !preview.isDeleted && (
        <DeleteWorkoutButton
          workoutId={workoutId}
          onDeleted={() => exitScreen(getActionAfterDelete(navigation.getState()))}
        />
      )}
      {discardDialog}
      {oldDateDialog}
    </FormLayout>
  );
}
