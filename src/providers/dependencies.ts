import type { LanguagePair } from '@siskin/contract';

import type { Settings } from '@/core/settings/settingsSchema';
import { createScanRepository } from '@/repositories/createScanRepository';
import { createLanguagePairRepository } from '@/repositories/languagePairRepository';
import type { ScanRepository } from '@/repositories/scanRepository';
import { createSettingsRepository } from '@/repositories/settingsRepository';
import type { StoredValue } from '@/repositories/storedValue';
import type { DeviceServices } from '@/services/device/deviceServices';
import type { Services } from '@/services/services';

export interface Dependencies extends DeviceServices {
  services: Services;
  scanRepository: ScanRepository;
  settingsRepository: StoredValue<Settings>;
  languagePairRepository: StoredValue<LanguagePair[]>;
}

export function createDependencies(services: Services, device: DeviceServices): Dependencies {
  return {
    ...device,
    services,
    scanRepository: createScanRepository(device),
    settingsRepository: createSettingsRepository(device.keyValueStore),
    languagePairRepository: createLanguagePairRepository(device.keyValueStore),
  };
}
