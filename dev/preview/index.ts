import '@expo/metro-runtime';
import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { registerRootComponent } from 'expo';
import { signInWithCustomToken } from 'firebase/auth';
import { registerApp } from '../../app/registerApp';
import { createPreviewServices } from './createPreviewServices';
import { DesktopFrame } from './DesktopFrame';
import { isolateSvgIds } from './isolateSvgIds';

const MAX_PHONE_WIDTH = 600;

function startApp(): void {
  setWasmUrl('/static/lottie/dotlottie-player.wasm');
  isolateSvgIds();
  const services = createPreviewServices();
  // Browser tests reach the fakes and sign in through this global.
  Object.assign(window, {
    oriolePreview: {
      services,
      signIn: async (token: string) => void (await signInWithCustomToken(services.client.auth, token)),
    },
  });
  registerApp(services);
}

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(DesktopFrame);
} else {
  startApp();
}
