import type { AppDependencies } from '../../shared/application/AppDependencies';
import { getServices } from './getServices';

/** Sends a caretaker's queued items without mounting the app. */
export async function sendQueuesInBackground(dependencies: AppDependencies): Promise<void> {
  const { caretakerStores } = await getServices(dependencies);
  await caretakerStores.sendQueues();
}
