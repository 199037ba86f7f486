import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useAppearance';

export function Separator(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
