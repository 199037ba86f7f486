import type { ReactNode } from 'react';

import { SectionCard } from '@/components/ui/SectionCard';
import type { AboutSectionId } from '@/navigation/routes';

import { AnchorHeading } from './AnchorHeading';

interface TopicCardProps {
  title: string;
  sectionId?: AboutSectionId;
  children: ReactNode;
}

/** A card with a level 3 heading, for one topic within a section. */
export function TopicCard({ title, sectionId, children }: TopicCardProps): ReactNode {
  return (
    <SectionCard gap="md">
      <AnchorHeading headingLevel={3} sectionId={sectionId}>
        {title}
      </AnchorHeading>
      {children}
    </SectionCard>
  );
}
