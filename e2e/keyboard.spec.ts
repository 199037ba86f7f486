import { expect, test } from './support/fixtures';

test('Space activates a tab, a radio button, a switch and a button once each', async ({
  app,
  page,
}) => {
  await app.launchApp('watch-records');
  await page.getByRole('tab', { name: 'Reports' }).press('Space');

  const radio = page.getByRole('radio', { name: '12 weeks' });
  await radio.press('Space');
  await expect(radio).toBeChecked();

  const toggle = page.getByRole('switch', { name: /^Include protocol data/ });
  await toggle.press('Space');
  await expect(toggle).toBeChecked();

  await app.getButton('One week fewer').press('Space');
  await expect(app.getScreen()).toContainText('Last 11 weeks');
});
