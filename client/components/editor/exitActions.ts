import {
  StackActions,
  type NavigationAction,
  type StackNavigationState,
} from '@react-navigation/native';

import { isDateInWeek } from '@/domain/calendar/weeks';
import type { RootParams } from '@/navigation/routes';

/** Returns the action that leads from the editor to the total of a new workout's week. */
export function getActionAfterAdd(
  { routes }: StackNavigationState<RootParams>,
  weekStartDate: string,
  today: string,
): NavigationAction {
  const callerName = routes.at(-2)?.name;
  // The calling tab stays selected. For another week, the snackbar gives the total.
  if (callerName === 'Tabs') return StackActions.pop();
  return callerName !== 'Week' && isDateInWeek(today, weekStartDate)
    ? StackActions.popTo('Tabs', { screen: 'Home' })
    : StackActions.popTo('Week', { weekStartDate });
}

/** Also closes the deleted workout's detail screen. */
export function getActionAfterDelete({
  routes,
}: StackNavigationState<RootParams>): NavigationAction {
  return StackActions.pop(routes.at(-2)?.name === 'WorkoutDetail' ? 2 : 1);
}
