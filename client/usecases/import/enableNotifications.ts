import type { AppContext } from '@/usecases/appContext';
import { updateSettings } from '@/usecases/profile/updateSettings';

/**
 * `settings.notify` is the user's preference and is stored whatever the prompt's answer, so that a
 * later grant in the system settings takes effect. Sending needs both.
 */
export async function enableNotifications(context: AppContext): Promise<void> {
  await context.services.notifier.requestAccess();
  await updateSettings(context, { notify: true });
}
