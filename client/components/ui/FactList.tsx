import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/useAppearance';

import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { Column, Row } from './FlexLayout';
import { IconBadge } from './IconBadge';

export interface Fact {
  icon: IconName;
  title: string;
  text: string;
  isWarning?: boolean;
}

export function FactList({ facts }: { facts: readonly Fact[] }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="lg">
      {facts.map(({ icon, title, text, isWarning }) => (
        <Row key={title} gap="md" style={styles.fact}>
          {!isLargeText && <IconBadge name={icon} color={isWarning ? 'accentText' : 'text'} />}
          <Column grow gap="none">
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText color="textMuted">{text}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ fact: { alignItems: 'flex-start' } });
