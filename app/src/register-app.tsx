import { registerRootComponent } from 'expo';
import { App } from './app';
import type { AppDependencies } from './dependencies';
import { createServices } from './services';

export function registerApp(dependencies: AppDependencies): void {
  const services = createServices(dependencies);
  registerRootComponent(() => <App services={services} />);
}
