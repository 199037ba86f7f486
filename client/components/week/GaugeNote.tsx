import type { ReactNode } from 'react';

import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { Column, Row } from '@/components/ui/FlexLayout';
import type { ColorName } from '@/constants/colors';
import { useIsLargeText } from '@/hooks/useAppearance';

interface GaugeNoteProps {
  icon: IconName;
  iconColor?: ColorName;
  children: ReactNode;
}

export function GaugeNote({ icon, iconColor, children }: GaugeNoteProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row>
      {!isLargeText && <AppIcon name={icon} size={28} color={iconColor} />}
      <Column grow gap="xs">
        {children}
      </Column>
    </Row>
  );
}
