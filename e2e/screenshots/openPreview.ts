import type { Page } from '@playwright/test';
import type { DeviceState } from './scenario';

/** The first request makes Metro bundle the whole app. */
const BUNDLE_TIMEOUT_MS = 300_000;

/** The part of the global in dev/preview/index.ts that scenarios use. */
declare const oriolePreview: {
  services: {
    location: { permission: string; position: unknown };
    imagePicker: { pickImage: () => Promise<unknown> };
  };
  signIn: (token: string) => Promise<void>;
};

export async function openPreview(
  page: Page,
  user?: { customToken: string },
  deviceState: DeviceState = {},
): Promise<void> {
  await page.goto('/', { timeout: BUNDLE_TIMEOUT_MS });
  await page.waitForFunction('window.oriolePreview');
  await page.evaluate(
    async ({ token, locationPermission, position, pickedImage }) => {
      const { location, imagePicker } = oriolePreview.services;
      location.permission = locationPermission ?? location.permission;
      location.position = position ?? null;
      if (pickedImage !== undefined) {
        imagePicker.pickImage = async () =>
          pickedImage ? { status: 'picked', image: pickedImage } : { status: 'permission_denied' };
      }
      if (token) {
        await oriolePreview.signIn(token);
      }
    },
    { ...deviceState, token: user?.customToken },
  );
}
