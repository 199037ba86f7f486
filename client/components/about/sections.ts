import type { IconName } from '@/components/ui/AppIcon';
import type { AboutSectionId } from '@/navigation/routes';

/** The sections that follow the contents list, in page order. */
export const ABOUT_SECTIONS = [
  { id: 'zones', title: 'The four zones', icon: 'gauge' },
  { id: 'methods', title: 'How the app picks a MET', icon: 'calculator-variant-outline' },
  { id: 'activities', title: 'The activity table', icon: 'table-search' },
  { id: 'counting', title: 'What counts', icon: 'watch' },
  { id: 'trial', title: 'The trial', icon: 'account-group-outline' },
  { id: 'heartRate', title: 'Heart-rate zones', icon: 'heart-pulse' },
  { id: 'questions', title: 'Common questions', icon: 'help-circle-outline' },
  { id: 'safety', title: 'Safety', icon: 'account-heart-outline' },
  { id: 'privacy', title: 'Your data', icon: 'lock-outline' },
  { id: 'sources', title: 'Sources', icon: 'book-open-outline' },
] as const satisfies readonly { id: AboutSectionId; title: string; icon: IconName }[];

export type AboutSectionSpec = (typeof ABOUT_SECTIONS)[number];
