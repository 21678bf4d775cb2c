import type {
  CallableName,
  Coordinate,
  ErrorCode,
  ImageUpload,
  Language,
  MarketDefinition,
  Place,
} from '@oriole/domain';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export type Target = 'phone' | 'web';

export interface Variant {
  name: string;
  target: Target;
  language: Language;
  viewport: { width: number; height: number };
}

/** The state of the preview's fake device. */
export interface DeviceState {
  locationPermission?: 'granted' | 'undetermined' | 'denied' | 'blocked';
  position?: Coordinate;
  /** What the camera and the photo library return. Null is a denied camera permission. */
  pickedImage?: ImageUpload | null;
}

export interface ScenarioMarket {
  market: MarketDefinition;
  places: Record<'pickup' | 'firstDropoff' | 'secondDropoff', Place>;
}

export interface ScenarioContext extends ScenarioMarket {
  page: Page;
  variant: Variant;
  t: TFunction;
  /** Pass these to the harness's `createCustomer` or `createDriver`. */
  userOptions: { marketId: string; language: Language };
  /** Loads the phone preview, signed in as `user` when one is given. */
  openApp: (user?: { customToken: string }, deviceState?: DeviceState) => Promise<void>;
  /** Saves `screenshots/<variant>/<name>.png`. `viewport` applies to this picture only, such as to show a long page whole. */
  capture: (name: string, viewport?: Partial<Variant['viewport']>) => Promise<void>;
  /** Clicks the last visible control whose accessible name contains `name`. */
  press: (name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) => Promise<void>;
  /** Holds back requests to a callable or to Firestore, to show a loading state. Returns the function that releases them. */
  stallRequests: (destination: CallableName | 'firestore') => Promise<() => Promise<void>>;
  /** Makes a callable fail with `code`. Returns the function that restores it. */
  failCallable: (name: CallableName, code?: ErrorCode) => Promise<() => Promise<void>>;
  setOffline: (isOffline: boolean) => Promise<void>;
}

/** Each file in `scenarios/` exports `scenarios: Scenario[]`. A scenario runs once per variant, in a new browser context. */
export interface Scenario {
  name: string;
  target: Target;
  run: (context: ScenarioContext) => Promise<void>;
}
