import type { IconName } from '@/components/ui/AppIcon';
import type { NoticeAction } from '@/components/ui/InlineNotice';

/** Something that needs the user's attention on Home. A feature supplies it through a hook. */
export interface HomeNotice {
  /** A few words, unique among the notices. The collapsed row lists the titles. */
  title: string;
  icon: IconName;
  message?: string;
  /** Makes the whole row a button. */
  onPress?: () => void;
  /** Text buttons below the row. */
  actions?: NoticeAction[];
}
