import { act, screen } from '@testing-library/react-native';
import { PermissionStatus } from 'expo';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { createDependencies } from '@/providers/dependencies';
import { DependenciesProvider } from '@/providers/DependenciesProvider';
import type { Region } from '@/services/device/region';

import { createFakeBackend } from '../../dev/fakeServices/createFakeBackend';
import { cameraPermission } from './fakeCamera';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { copyMemoryStores, createMemoryStores, type MemoryStores } from './memoryStores';

interface RenderOptions {
  initialUrl?: string;
  stores?: MemoryStores;
  region?: Partial<Region>;
  cameraStatus?: PermissionStatus;
}

/** Advances the fake clock, and lets promises and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(1));
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Renders the real routes with the fake backend and fake device services. */
export async function renderApp(options: RenderOptions = {}) {
  const { initialUrl = '/', stores = createMemoryStores() } = options;
  cameraPermission.status = options.cameraStatus ?? PermissionStatus.GRANTED;

  const backend = createFakeBackend();
  const services = {
    getProduct: jest.fn(backend.services.getProduct),
    getOffers: jest.fn(backend.services.getOffers),
    identifyItem: jest.fn(backend.services.identifyItem),
    recogniseText: jest.fn(backend.services.recogniseText),
    getLanguagePairs: jest.fn(backend.services.getLanguagePairs),
    translateText: jest.fn(backend.services.translateText),
    countCoins: jest.fn(backend.services.countCoins),
  };
  const device = createFakeDeviceServices(options.region);
  const { networkMonitor } = backend;
  const dependencies = createDependencies(services, { ...device, ...stores, networkMonitor });

  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }: PropsWithChildren) => (
      <DependenciesProvider dependencies={dependencies}>{children}</DependenciesProvider>
    ),
  });
  await advanceTime();

  return {
    ...device,
    services,
    stores,
    listScans: () => dependencies.scanRepository.getHistoryState().summaries,
    listFilePaths: () => [...stores.fileStore.files.keys()],
    async setFailureMode(mode: Parameters<typeof backend.setFailureMode>[0]) {
      act(() => backend.setFailureMode(mode));
      await advanceTime();
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Closes the app and starts it again on what it had stored. */
export function restartApp({ stores }: RenderedApp, options: RenderOptions = {}) {
  const storedData = copyMemoryStores(stores);
  screen.unmount();
  return renderApp({ ...options, stores: storedData });
}
