import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import type { FigureValue } from '@/domain/report/types';
import { ROUNDED_UP_PREFIX } from '@/domain/scoring/zones';

export function FigureText({ text, unit, isRoundedUp }: FigureValue): ReactNode {
  return (
    <Row wrap gap="none" style={styles.row}>
      {isRoundedUp && <AppText color="textMuted">{ROUNDED_UP_PREFIX} </AppText>}
      <AppText variant="figure">{text} </AppText>
      <AppText color="textMuted">{unit}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: '100%', alignItems: 'baseline' } });
