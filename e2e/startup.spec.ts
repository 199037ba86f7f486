import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';

async function restartWithFault(app, fault) {
  await app.launchApp('watch-records');
  await app.controls.injectStartupFault(fault);
  await app.restartApp();
}

test('a keychain failure offers a retry that finds the data intact', async ({ app }) => {
  await restartWithFault(app, 'locked-keychain');
  await expect(app.getScreen()).toContainText('Your data is locked for now');
  await app.getButton('Try again').click();
  await expect(app.page.getByRole('alert')).toHaveText('Your data still could not be opened.');

  await app.controls.unlockKeychain();
  await app.getButton('Try again').click();

  await app.expectHomeWeek('10.3', 'Active');
  await expect(app.getScreen()).not.toContainText('space');
});

test(
  'a lost key offers a reset that needs the typed word',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await restartWithFault(app, 'lost-key');
    await expect(app.getScreen()).toContainText('Your data cannot be opened');
    await expectAccessibleScreen(app);

    await app.getButton('Delete all data').click();
    await app.getButton('Delete everything').click();
    await expect(page.getByRole('alert')).toHaveText('Type the word DELETE first.');
    await expectAccessibleScreen(app);
    await app.getField('Type DELETE to confirm').fill(' delete ');
    await app.getButton('Delete everything').click();

    await expect(app.getButton('Next')).toBeVisible();
  },
);

test(
  'a corrupt page offers recovery, which states its result',
  { tag: '@accessibility' },
  async ({ app, page }) => {
    await restartWithFault(app, 'corrupt-page');
    await expect(app.getScreen()).toContainText('Some of your data is damaged');
    await expectAccessibleScreen(app);
    await app.getButton('Start again').click();
    await expect(page.getByRole('dialog')).toContainText('The old file stays on this phone');
    await expectAccessibleScreen(app);
    await app.getButton('Cancel').click();

    await app.getButton('Recover what can be read').click();
    await expect(page.getByRole('dialog')).toContainText(
      /[1-9]\d* workouts recoveredNothing was lost/,
    );
    await expectAccessibleScreen(app);
    await app.getButton('Continue').click();

    await app.expectHomeWeek('10.3', 'Active');
  },
);

test('a newer format version asks for an update and offers no reset', async ({ app }) => {
  await restartWithFault(app, 'newer-schema');

  await expect(app.getScreen()).toContainText('Please update Briskweek');
  await expect(app.page.getByRole('button')).toHaveText([/Try again/, /Technical details/]);
});

test('a second preview tab explains that the database is in use', async ({ app, context }) => {
  await app.launchApp();
  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByText('already open in another tab')).toBeVisible();
});
