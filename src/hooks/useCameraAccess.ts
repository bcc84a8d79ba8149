import { useCameraPermissions, type PermissionStatus } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  status: `${PermissionStatus}` | 'checking';
  requestAccess: () => Promise<unknown>;
}

export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, readPermission] = useCameraPermissions();

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  return { status: permission?.status ?? 'checking', requestAccess: requestPermission };
}
