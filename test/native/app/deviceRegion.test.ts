import { launchApp, setUpDevice } from './support/appProcess';
import { openProfileStep } from './support/userFlows';

const fixture = setUpDevice();

async function expectDefaultChoices(expectedNames) {
  const app = await launchApp(fixture.device);
  await openProfileStep(app);
  for (const name of expectedNames) {
    expect(app.screen.getByRole('radio', { name, checked: true })).toBeTruthy();
  }
}

it.each([
  ['en_US', ['lb', 'Sunday']],
  ['en_US@rg=gbzzzz', ['kg', 'Monday']],
])('onboarding on a device in %s offers %j', async (locale, expectedNames) => {
  fixture.device.locale = locale;
  await expectDefaultChoices(expectedNames);
});

it("takes Intl's region when the system reports no locale", async () => {
  fixture.device.locale = undefined;
  const resolveOptions = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'ar-EG' });
  await expectDefaultChoices(['kg', 'Saturday']);
  resolveOptions.mockRestore();
});
