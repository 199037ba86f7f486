import { createContext, startTransition, useEffect, useRef, useState, type RefObject } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  type ScrollView,
  type Text,
  type View,
} from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { AboutSectionId } from '@/navigation/routes';

import { ABOUT_SECTIONS, getSectionIndex } from './sections';

interface SectionNavigator {
  registerHeading: (id: AboutSectionId, heading: Text | null) => void;
  /** Scrolls to the heading and moves screen-reader focus to it. */
  showSection: (id: AboutSectionId) => void;
}

interface SectionNavigation {
  scrollRef: RefObject<ScrollView | null>;
  /** The view that contains every heading and starts at scroll offset 0. */
  contentRef: RefObject<View | null>;
  mountedSectionCount: number;
  sectionNavigator: SectionNavigator;
}

export const SectionNavigatorContext = createContext<SectionNavigator | null>(null);

function focusHeading(heading: Text): void {
  if (Platform.OS === 'web') heading.focus();
  else AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}

/** A short section reaches the top of the screen only with the next section mounted below it. */
function getRequiredSectionCount(id: AboutSectionId): number {
  return Math.min(getSectionIndex(id) + 2, ABOUT_SECTIONS.length);
}

/**
 * Mounts one section per transition, so that the first screenful renders at once and input stays
 * responsive. A request for a section is held until that section can reach the top of the screen.
 */
export function useSectionNavigation(initialId: AboutSectionId | undefined): SectionNavigation {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const headingsRef = useRef<Partial<Record<AboutSectionId, Text | null>>>({});
  const [mountedSectionCount, setMountedSectionCount] = useState(
    initialId ? getRequiredSectionCount(initialId) : 0,
  );
  // Each request is a new object, so that a repeated id runs the effect again.
  const [request, setRequest] = useState(initialId && { id: initialId });
  const [sectionNavigator] = useState<SectionNavigator>(() => ({
    registerHeading(id, heading) {
      headingsRef.current[id] = heading;
    },
    showSection(id) {
      Keyboard.dismiss();
      setRequest({ id });
    },
  }));

  const isFullyMounted = mountedSectionCount === ABOUT_SECTIONS.length;
  useEffect(() => {
    if (!isFullyMounted) startTransition(() => setMountedSectionCount(mountedSectionCount + 1));
  }, [isFullyMounted, mountedSectionCount]);

  const readyRequest =
    request && mountedSectionCount >= getRequiredSectionCount(request.id) ? request : undefined;
  useEffect(() => {
    const heading = readyRequest && headingsRef.current[readyRequest.id];
    if (!heading || !contentRef.current) return;
    heading.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: top - SPACING.lg, animated: false });
      focusHeading(heading);
    });
  }, [readyRequest]);

  return { scrollRef, contentRef, mountedSectionCount, sectionNavigator };
}
