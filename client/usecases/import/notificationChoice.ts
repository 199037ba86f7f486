import { getSettings } from '@/db/settingsRepository';
import type { AppContext } from '@/usecases/appContext';
import { updateSettings } from '@/usecases/profile/updateSettings';

/**
 * `settings.notify` is the user's preference. It is stored whatever the system permission is, so
 * that a later grant in the system settings takes effect. Sending needs both.
 */
function storeChoice(context: AppContext, notify: boolean): Promise<void> {
  return updateSettings(context, { notify, isNotifyChosen: true });
}

export async function setNotificationsEnabled(
  context: AppContext,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) await context.services.notifier.requestAccess();
  await storeChoice(context, isEnabled);
}

/** Following the link is a choice to have notifications, so a grant made there turns them on. */
export async function openNotificationSettings(context: AppContext): Promise<void> {
  await storeChoice(context, true);
  await context.services.systemSettings.openNotificationSettings();
}

/**
 * Call it when health access is granted. Prompts unless the user has chosen, or import is off and
 * is not being turned on. Never rejects.
 */
export async function offerNotifications(
  context: AppContext,
  { isConnecting = false } = {},
): Promise<void> {
  try {
    const { healthImport, notify, isNotifyChosen } = await context.storage.read(getSettings);
    if (notify || isNotifyChosen) return;
    if (healthImport || isConnecting) await setNotificationsEnabled(context, true);
  } catch (error) {
    context.services.diagnostics.recordEvent({ operation: 'offerNotifications', error });
  }
}
