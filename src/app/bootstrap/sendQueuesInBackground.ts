import type { AppDependencies } from '../../shared/application/AppDependencies';
import { createServices } from './createServices';

/** Sends a caretaker's queued items without mounting the app. */
export async function sendQueuesInBackground(dependencies: AppDependencies): Promise<void> {
  const { caretakerStores } = await createServices(dependencies);
  await caretakerStores.sendQueues();
}
