import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';
import { useCurrentWeek } from '@/store/selectors';

import { listQuestions, type Question } from './questions';
import { Separator } from './Separator';

function QuestionDisclosure({ title, paragraphs }: Question): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap="md" style={styles.answer}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Column>
      )}
    </>
  );
}

export function QuestionsSection(): ReactNode {
  const { weekStartDate } = useCurrentWeek().summary;
  return (
    <SectionCard style={styles.card}>
      {listQuestions(weekStartDate).map((question, index) => (
        <Fragment key={question.title}>
          {index > 0 && <Separator />}
          <QuestionDisclosure {...question} />
        </Fragment>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  answer: { paddingBottom: SPACING.md },
});
