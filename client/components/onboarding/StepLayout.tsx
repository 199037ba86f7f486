import type { ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/FlexLayout';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SPACING } from '@/constants/spacing';

import { OnboardingHeader } from './OnboardingHeader';

export const NEXT_BUTTON_PROPS = { label: 'Next', trailingIcon: 'arrow-right' } as const;

interface StepLayoutProps {
  /** Displayed above the title. */
  greeting?: string;
  title: string;
  introduction?: string;
  footer: ReactNode;
  isFooterRaised?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** `FormLayout` for a step with text fields. */
  Layout?: typeof ScreenLayout;
  children: ReactNode;
}

export function StepLayout({
  greeting,
  title,
  introduction,
  Layout = ScreenLayout,
  children,
  ...layoutProps
}: StepLayoutProps): ReactNode {
  return (
    <Layout hidesSnackbar header={<OnboardingHeader />} {...layoutProps}>
      <Column style={styles.heading}>
        {greeting !== undefined && (
          <AppText variant="bodyStrong" color="accentText">
            {greeting}
          </AppText>
        )}
        <AppText variant="title" headingLevel={1}>
          {title}
        </AppText>
        {introduction !== undefined && <AppText color="textMuted">{introduction}</AppText>}
      </Column>
      {children}
    </Layout>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.sm } });
