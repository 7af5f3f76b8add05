import type { AppDependencies } from '../../shared/application/AppDependencies';
import { createServices, type Services } from './createServices';

const servicesByDependencies = new WeakMap<AppDependencies, Promise<Services>>();

/**
 * Returns the services that the screens and the background task share. A second instance would
 * hold an outdated copy of the session and of the caretaker's queue. A failure is not cached.
 */
export function getServices(dependencies: AppDependencies): Promise<Services> {
  let services = servicesByDependencies.get(dependencies);
  if (!services) {
    services = createServices(dependencies);
    servicesByDependencies.set(dependencies, services);
    services.catch(() => servicesByDependencies.delete(dependencies));
  }
  return services;
}
