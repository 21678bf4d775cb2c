import type { LinkService } from '@/services';

export class FakeLinks implements LinkService {
  readonly openedUrls: string[] = [];
  readonly sharedMessages: string[] = [];
  settingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async share(message: string): Promise<void> {
    this.sharedMessages.push(message);
  }
}
