import type { ReactNode } from 'react';

import { SectionCard } from '@/components/ui/SectionCard';

import { HeartRateCard } from './HeartRateCard';
import { ProfileField } from './ProfileField';
import type { ProfileEditor } from './useProfileEditor';
import { WeekStartCard } from './WeekStartCard';
import { WeightCard } from './WeightCard';

interface ProfileFieldsProps {
  editor: ProfileEditor;
  /** Displayed below the weight. */
  children?: ReactNode;
}

/** The cards of the profile form. */
export function ProfileFields({ editor, children }: ProfileFieldsProps): ReactNode {
  return (
    <>
      <WeightCard editor={editor} />
      {children}
      <SectionCard title="Birth year">
        <ProfileField
          isLabelHidden
          editor={editor}
          field="birthYear"
          label="Birth year"
          unit="year"
          hint="Four digits, such as 1958."
        />
      </SectionCard>
      <HeartRateCard editor={editor} />
      <WeekStartCard selectedWeekStart={editor.form.weekStart} setForm={editor.setForm} />
    </>
  );
}
