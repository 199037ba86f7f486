import {
  createContext,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { Keyboard, type ScrollView, type Text, type View } from 'react-native';

import { moveAccessibilityFocus } from '@/components/ui/accessibilityFocus';
import { SPACING } from '@/constants/spacing';
import type { AboutSectionId, RootScreenProps } from '@/navigation/routes';

interface SectionNavigator {
  registerHeading: (id: AboutSectionId, heading: Text | null) => void;
  /** Scrolls to the heading and moves screen-reader focus to it. */
  showSection: (id: AboutSectionId) => void;
}

interface SectionNavigation {
  scrollRef: RefObject<ScrollView | null>;
  /** The view that contains every heading and starts at scroll offset 0. */
  contentRef: RefObject<View | null>;
  areSectionsMounted: boolean;
  sectionNavigator: SectionNavigator;
}

export const SectionNavigatorContext = createContext<SectionNavigator | null>(null);

/**
 * Treats the route's `section` param as a request to scroll, and clears it when done. The sections
 * mount in one deferred render after the first screenful, or at once when the route opens at one.
 */
export function useSectionNavigation({
  navigation,
  route,
}: RootScreenProps<'About'>): SectionNavigation {
  const requestedId = route.params.section;
  const areSectionsMounted = useDeferredValue(true, requestedId !== undefined);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const headingsRef = useRef<Partial<Record<AboutSectionId, Text | null>>>({});
  const [sectionNavigator] = useState<SectionNavigator>(() => ({
    registerHeading(id, heading) {
      headingsRef.current[id] = heading;
    },
    showSection(id) {
      Keyboard.dismiss();
      navigation.setParams({ section: id });
    },
  }));

  useEffect(() => {
    const heading = areSectionsMounted && requestedId && headingsRef.current[requestedId];
    if (!heading || !contentRef.current) return;
    heading.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: top - SPACING.lg, animated: false });
      moveAccessibilityFocus(heading);
    });
    navigation.setParams({ section: undefined });
  }, [areSectionsMounted, navigation, requestedId]);

  return { scrollRef, contentRef, areSectionsMounted, sectionNavigator };
}
