import './preview.css';

import { prepareZXingModule } from 'barcode-detector/ponyfill';

import { createDependencies } from '@/providers/dependencies';
import { registerApp } from '@/registerApp';
import { createHttpServices } from '@/services/httpServices';

import { createFakeBackend } from './fakeServices/createFakeBackend';
import { addFailureSwitch } from './fakeServices/failureSwitch';
import { createBrowserDeviceServices } from './standIns/browserDeviceServices';
import { reportFontScale } from './standIns/fontScale';

// In a browser, expo-camera would download its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/${fileName}` } });
reportFontScale();

async function startPreview(apiUrl: string | undefined): Promise<void> {
  const device = await createBrowserDeviceServices();
  if (apiUrl) {
    registerApp(createDependencies(createHttpServices(apiUrl), device));
    return;
  }

  const fakeBackend = createFakeBackend();
  addFailureSwitch(fakeBackend);
  const { services, networkMonitor } = fakeBackend;
  registerApp(createDependencies(services, { ...device, networkMonitor }));
}

// `npm run dev:fake` leaves the address empty.
void startPreview(process.env.EXPO_PUBLIC_API_URL);
