import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { Column, Row } from './FlexLayout';

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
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
