import { useContext, type ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import type { AboutSectionId } from '@/navigation/routes';

import { SectionNavigatorContext } from './useSectionNavigation';

/** Focusable from code, but outside the tab order. */
const FOCUS_TARGET_PROPS = { tabIndex: -1 };

interface AnchorHeadingProps extends AppTextProps {
  /** Makes the heading a target of `showSection`. */
  sectionId?: AboutSectionId;
}

export function AnchorHeading({ sectionId, ...textProps }: AnchorHeadingProps): ReactNode {
  const sectionNavigator = useContext(SectionNavigatorContext);
  return (
    <AppText
      variant="heading"
      ref={sectionId && ((heading) => sectionNavigator?.registerHeading(sectionId, heading))}
      {...(sectionId && FOCUS_TARGET_PROPS)}
      {...textProps}
    />
  );
}
