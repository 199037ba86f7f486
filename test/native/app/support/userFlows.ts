import { Platform } from 'react-native';

export const IS_IOS = Platform.OS === 'ios';
export const FIRST_STEP_TITLE = 'Exercise made a difference';

export const openTab = (app, name) => app.pressControl(IS_IOS ? 'button' : 'tab', name);

export function expectHomeTotal(app, expectedTotal: string) {
  app.expectHeading('This week');
  expect(app.screen.getByTestId('home-total').props.children).toBe(expectedTotal);
}

export async function openProfileStep(app) {
  for (const title of [FIRST_STEP_TITLE, 'See a week add up', 'Your data stays with you']) {
    app.expectHeading(title);
    await app.pressButton('Next');
  }
  await app.pressControl('checkbox', 'I understand and accept this');
  await app.pressButton('Next');
}

export async function completeOnboarding(app, healthChoice: 'Connect' | 'Skip for now') {
  await openProfileStep(app);
  await app.enterText(/^Weight/, '70');
  await app.enterText('Birth year', '1960');
  await app.pressButton('Next');
  await app.pressButton(healthChoice);
}

/** Leaves the editor open on 45 minutes of walking. */
export async function enterWorkout(app) {
  await app.pressButton('Add workout');
  await app.pressControl('radio', 'Walking');
  await app.pressControl('radio', '45 minutes');
}

export async function confirmDeletion(app) {
  await app.enterText('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete everything');
}
