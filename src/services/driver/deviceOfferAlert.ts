import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState, Vibration } from 'react-native';
import offerSound from '@/assets/sounds/offer.wav';
import type { NotificationText, OfferAlert } from './index';

const CHANNEL_ID = 'offers';
const NOTIFICATION_ID = 'offer';
/** Copied into both native projects by the expo-notifications plugin in app.json. */
const SOUND_FILE_NAME = 'offer.wav';
const VIBRATION_PATTERN_MS = [0, 500, 300, 500, 700];

function logAlertError(error: unknown): void {
  console.warn('offer alert failed', error);
}

function startRinging(): () => void {
  // A driver's phone is often muted, and a navigation app may be speaking.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(logAlertError);
  const player = createAudioPlayer(offerSound);
  player.loop = true;
  player.play();
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);

  return () => {
    Vibration.cancel();
    player.pause();
    player.remove();
    player.release();
  };
}

async function presentNotification({ title, body }: NotificationText): Promise<void> {
  // Does nothing on iOS.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: title,
    importance: Notifications.AndroidImportance.MAX,
    sound: SOUND_FILE_NAME,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title, body, sound: SOUND_FILE_NAME },
    trigger: { channelId: CHANNEL_ID },
  });
}

function showNotification(notification: NotificationText): () => void {
  const presentation = presentNotification(notification).catch(logAlertError);
  return () => {
    presentation.then(() => Notifications.dismissNotificationAsync(NOTIFICATION_ID)).catch(logAlertError);
  };
}

export const deviceOfferAlert: OfferAlert = {
  start: (notification) => (AppState.currentState === 'background' ? showNotification(notification) : startRinging()),
};
