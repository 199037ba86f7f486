import { expect, test } from './support/EditorPage';

for (const { locale, expectedTime } of [
  { locale: 'ar-EG', expectedTime: '5:55 PM' },
  { locale: 'fa-IR', expectedTime: '17:55' },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('displays English dates with Latin digits', async ({ app, editor }) => {
      await app.launchApp();
      await editor.openNewWorkout();
      await editor.duration.fill('٤٥');
      await editor.saveWorkout();

      await expect(editor.rows).toContainText(`Today ${expectedTime} · 45 min`);
      await expect(app.getScreen()).toContainText('4 – 10 Jan');
      await expect(app.getScreen()).not.toContainText(/[\u0600-\u06FF]/);
    });
  });
}
