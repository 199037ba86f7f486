import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column, Row } from './FlexLayout';

export function BulletList({ items }: { items: readonly string[] }): ReactNode {
  return (
    <Column role="list" gap="xs">
      {items.map((item) => (
        <Row key={item} role="listitem" style={styles.item}>
          <AppText aria-hidden>•</AppText>
          <AppText style={styles.text}>{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' }, text: { flex: 1 } });
