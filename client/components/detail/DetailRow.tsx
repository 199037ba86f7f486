import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/FlexLayout';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useAppearance';

export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  const content = (
    <>
      <AppText color="textMuted">{label} </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </>
  );
  return useIsLargeText() ? (
    <Column accessible gap="none">
      {content}
    </Column>
  ) : (
    <Row accessible wrap spaceBetween gap="none" style={styles.row}>
      {content}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: SPACING.sm } });
