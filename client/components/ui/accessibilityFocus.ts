import { AccessibilityInfo, Platform, type Text, type View } from 'react-native';

/** Moves the focus of the screen reader, or in a browser that of the keyboard, to `element`. */
export function moveAccessibilityFocus(element: Text | View): void {
  if (Platform.OS === 'web') element.focus();
  else AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}
