import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/plurals';
import { useCurrentWeek } from '@/store/selectors';

/** The Settings row that opens the target screen. */
export function WeeklyTargetRow(): ReactNode {
  const navigation = useNavigation();
  const { targetMetH, nextTargetMetH } = useCurrentWeek();
  const targetText = nextTargetMetH === null ? 'Not set' : formatCount(nextTargetMetH, 'MET-hour');
  return (
    <ListRow
      icon="record-circle-outline"
      title="Weekly target"
      subtitle={targetMetH === nextTargetMetH ? targetText : `${targetText} from next week`}
      onPress={() => navigation.navigate('WeeklyTarget')}
    />
  );
}
