import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/FlexLayout';
import { SectionCard } from '@/components/ui/SectionCard';
import { ZoneName } from '@/components/zone/ZoneName';
import { SPACING } from '@/constants/spacing';
import { ANNOTATION_LABELS } from '@/domain/report/annotations';
import type { ReportTable } from '@/domain/report/types';
import { ROUNDED_UP_PREFIX } from '@/domain/scoring/zones';
import { useColors } from '@/hooks/useAppearance';

/** A phone is too narrow for the document's columns, so each row lists its cells as text. */
export function PreviewTable({ table }: { table: ReportTable }): ReactNode {
  const borderColor = useColors().border;
  const detailColumns = table.columns.filter(({ key }) => key !== 'metHours' && key !== 'zone');
  return (
    <SectionCard
      title={table.title}
      accessory={
        <AppText variant="caption" color="textMuted">
          MET-hours
        </AppText>
      }
    >
      <View role="list" aria-label={table.title} style={styles.list}>
        {table.rows.map(({ key, title, annotations, zone, isRoundedUp, cells }) => (
          <View key={key} accessible role="listitem" style={[styles.row, { borderColor }]}>
            <Row wrap spaceBetween gap="none" style={styles.line}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="mono">
                {isRoundedUp && `${ROUNDED_UP_PREFIX} `}
                {cells.metHours}
              </AppText>
            </Row>
            <Row wrap gap="none" style={styles.line}>
              {zone && <ZoneName zone={zone} variant="captionStrong" />}
              {annotations.map((code) => (
                <AppText key={code} variant="captionStrong" color="textMuted">
                  {ANNOTATION_LABELS[code]}
                </AppText>
              ))}
              {detailColumns
                .filter((column) => cells[column.key])
                .map((column) => (
                  <AppText key={column.key} variant="caption" color="textMuted">
                    {`${column.label}:\u00A0${cells[column.key]}`}
                  </AppText>
                ))}
            </Row>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { paddingTop: SPACING.sm, borderTopWidth: 1 },
  line: { columnGap: SPACING.md },
});
