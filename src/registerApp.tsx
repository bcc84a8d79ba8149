import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Dependencies } from '@/providers/dependencies';
import { DependenciesProvider } from '@/providers/DependenciesProvider';

export function registerApp(dependencies: Dependencies): void {
  const routes = require.context('../app', true, /\.tsx$/);

  function App(): ReactElement {
    return (
      <DependenciesProvider dependencies={dependencies}>
        <ExpoRoot context={routes} />
      </DependenciesProvider>
    );
  }

  registerRootComponent(App);
}
