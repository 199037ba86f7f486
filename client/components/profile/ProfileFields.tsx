import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { formatWeekStart } from '@/domain/weekStartName';

import { HeartRateCard } from './HeartRateCard';
import { ProfileField } from './ProfileField';
import type { ProfileEditor } from './useProfileEditor';
import { WeightCard } from './WeightCard';

/** Monday to Sunday. */
const WEEK_STARTS = [1, 2, 3, 4, 5, 6, 0];

/** The cards of the profile form. Render it inside a `ScreenLayout`. */
export function ProfileFields({ editor }: { editor: ProfileEditor }): ReactNode {
  const { form, setForm } = editor;
  return (
    <>
      <WeightCard editor={editor} />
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
      <SectionCard title="Week starts on">
        <Row wrap role="radiogroup" aria-label="Week starts on">
          {WEEK_STARTS.map((weekStart) => (
            <ChoiceChip
              key={weekStart}
              grow
              style={styles.dayChip}
              label={formatWeekStart(weekStart)}
              isSelected={weekStart === form.weekStart}
              onPress={() => setForm({ ...form, weekStart })}
            />
          ))}
        </Row>
      </SectionCard>
    </>
  );
}

const styles = StyleSheet.create({ dayChip: { minWidth: '45%' } });
