/** Everything that the app may declare, each with the feature that uses it. */
export const EXPECTED_PERMISSIONS = {
  'Android permissions': {
    'android.permission.INTERNET': 'the server',
    'android.permission.ACCESS_NETWORK_STATE': 'the offline banner',
    'android.permission.ACCESS_WIFI_STATE': 'NetInfo, which reads it with the network state',
    'android.permission.ACCESS_COARSE_LOCATION': 'required with the precise location',
    'android.permission.ACCESS_FINE_LOCATION': 'the pickup address and the driver position',
    'android.permission.FOREGROUND_SERVICE': 'the driver position in the background',
    'android.permission.FOREGROUND_SERVICE_LOCATION': 'the driver position in the background',
    'android.permission.RECEIVE_BOOT_COMPLETED': 'the persisted jobs in which expo-task-manager delivers positions',
    'android.permission.CAMERA': 'documents, receipts and delivery photos',
    'android.permission.POST_NOTIFICATIONS': 'offers and order updates',
    'android.permission.VIBRATE': 'offers and haptics',
    'android.permission.MODIFY_AUDIO_SETTINGS': 'the offer sound',
  },
  'iOS usage descriptions': {
    NSLocationWhenInUseUsageDescription: 'the pickup address and the driver position',
    NSCameraUsageDescription: 'documents, receipts and delivery photos',
    NSPhotoLibraryUsageDescription: 'documents from the library',
    NSLocalNetworkUsageDescription: 'the development client; its build phase removes the key from a release build',
  },
  'iOS background modes': { location: 'the driver position in the background' },
  'iOS entitlements': {},
};

export type DeclaredPermissions = Record<keyof typeof EXPECTED_PERMISSIONS, string[]>;

/** One line for each name that is declared and not expected, or expected and not declared. */
export function listPermissionDifferences(declared: DeclaredPermissions): string[] {
  return Object.entries(EXPECTED_PERMISSIONS).flatMap(([group, features]) => {
    const expectedNames = Object.keys(features);
    const declaredNames = declared[group as keyof DeclaredPermissions];
    return [
      ...declaredNames.filter((name) => !expectedNames.includes(name)).map((name) => `${group}: unexpected ${name}`),
      ...expectedNames.filter((name) => !declaredNames.includes(name)).map((name) => `${group}: missing ${name}`),
    ];
  });
}
