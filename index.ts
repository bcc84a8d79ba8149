import Constants from 'expo-constants';

import { createDependencies } from '@/providers/dependencies';
import { registerApp } from '@/registerApp';
import { createNativeDeviceServices } from '@/services/device/nativeDeviceServices';
import { createHttpServices } from '@/services/httpServices';

// app.config.ts validates EXPO_PUBLIC_API_URL and fails the build without it.
const services = createHttpServices(Constants.expoConfig?.extra?.apiUrl);

registerApp(createDependencies(services, createNativeDeviceServices()));
