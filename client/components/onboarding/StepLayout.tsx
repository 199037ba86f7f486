import type { ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SPACING } from '@/constants/spacing';

import { OnboardingHeader } from './OnboardingHeader';

export const NEXT_BUTTON_PROPS = { label: 'Next', trailingIcon: 'arrow-right' } as const;

interface StepLayoutProps {
  title: string;
  introduction?: string;
  footer: ReactNode;
  isFooterRaised?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function StepLayout({
  title,
  introduction,
  children,
  ...layoutProps
}: StepLayoutProps): ReactNode {
  return (
    <ScreenLayout hidesSnackbar header={<OnboardingHeader />} {...layoutProps}>
      <Column style={styles.heading}>
        <AppText variant="title" headingLevel={1}>
          {title}
        </AppText>
        {introduction !== undefined && <AppText color="textMuted">{introduction}</AppText>}
      </Column>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.sm } });
