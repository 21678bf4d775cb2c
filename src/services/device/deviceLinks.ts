import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import type { LinkService } from '../types';

export const deviceLinks: LinkService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  async share(message) {
    await Share.share({ message });
  },
};
