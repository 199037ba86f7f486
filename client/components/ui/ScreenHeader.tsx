import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Row } from './FlexLayout';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** Displayed opposite the title. */
  caption?: string;
  /** A control at the end of the header. */
  accessory?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
}

export function ScreenHeader({
  title,
  caption,
  accessory,
  onBack,
  onClose,
}: ScreenHeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <Row grow wrap spaceBetween gap="none" style={styles.text}>
        <AppText variant="title" headingLevel={1}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </Row>
      {accessory}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE },
  text: { columnGap: SPACING.sm },
});
