import type { IconName } from '@/components/ui/AppIcon';
import type { AboutSectionId } from '@/navigation/routes';

/** The sections that follow the contents list, in page order. */
export const ABOUT_SECTIONS = [
  { id: 'zones', title: 'The four zones', icon: 'gauge' },
  { id: 'methods', title: 'How the app picks a MET', icon: 'calculator-variant-outline' },
  { id: 'activities', title: 'The activity table', icon: 'table-search' },
  { id: 'trial', title: 'The trial', icon: 'account-group-outline' },
  { id: 'heartRate', title: 'Heart-rate zones', icon: 'heart-pulse' },
  { id: 'questions', title: 'Common questions', icon: 'help-circle-outline' },
  { id: 'safety', title: 'Safety and privacy', icon: 'lock-outline' },
  { id: 'sources', title: 'Sources', icon: 'book-open-outline' },
] as const satisfies readonly { id: AboutSectionId; title: string; icon: IconName }[];

export type AboutSectionSpec = (typeof ABOUT_SECTIONS)[number];

/** Returns the index in `ABOUT_SECTIONS` of the section that contains `id`, or -1 for 'contents'. */
export function getSectionIndex(id: AboutSectionId): number {
  const sectionId = id === 'override' || id === 'energy' || id === 'table' ? 'methods' : id;
  return ABOUT_SECTIONS.findIndex((section) => section.id === sectionId);
}
