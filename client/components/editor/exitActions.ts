import {
  StackActions,
  type NavigationAction,
  type StackNavigationState,
} from '@react-navigation/native';

import { isDateInWeek } from '@/domain/calendar/weeks';
import type { RootParams } from '@/navigation/routes';

/** The screens that hold no input. A notification can open a workout above any other screen too. */
const READ_ONLY_ROUTES: readonly (keyof RootParams)[] = [
  'Week',
  'WorkoutDetail',
  'WorkoutQuestions',
  'Calculation',
  'About',
  'ActivityTable',
];

/** Returns the action that leads from the editor to the total of a new workout's week. */
export function getActionAfterAdd(
  { routes }: StackNavigationState<RootParams>,
  weekStartDate: string,
  today: string,
): NavigationAction {
  const callerRoutes = routes.slice(0, -1);
  // An editor lower in the stack holds an unsaved entry, and prevents its own removal.
  const editorIndex = callerRoutes.findLastIndex(({ name }) => name === 'WorkoutEditor');
  if (editorIndex >= 0) return StackActions.pop(callerRoutes.length - editorIndex);
  const callerName = callerRoutes.at(-1)?.name;
  // The user continues on these screens, where the snackbar gives the total.
  if (callerName === 'Tabs' || callerName === 'WorkoutQuestions') return StackActions.pop();
  if (callerName === 'Week') return StackActions.popTo('Week', { weekStartDate });
  const hasOpenForm = callerRoutes.slice(1).some(({ name }) => !READ_ONLY_ROUTES.includes(name));
  if (hasOpenForm) return StackActions.replace('Week', { weekStartDate });
  return isDateInWeek(today, weekStartDate)
    ? StackActions.popTo('Tabs', { screen: 'Home' })
    : StackActions.popTo('Week', { weekStartDate });
}

/** Also closes the deleted workout's detail screen. */
export function getActionAfterDelete({
  routes,
}: StackNavigationState<RootParams>): NavigationAction {
  return StackActions.pop(routes.at(-2)?.name === 'WorkoutDetail' ? 2 : 1);
}
