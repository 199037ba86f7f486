import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { SectionCard } from '@/components/ui/SectionCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface StatusCardProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** The main card of a recovery or backup screen. It replaces other content, so it is announced. */
export function StatusCard({ icon, title, children }: StatusCardProps): ReactNode {
  useAnnouncement(title);
  return (
    <SectionCard isTinted gap="md">
      <IconBadge name={icon} />
      <AppText variant="heading" headingLevel={2}>
        {title}
      </AppText>
      {children}
    </SectionCard>
  );
}
