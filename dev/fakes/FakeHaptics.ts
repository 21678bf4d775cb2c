import type { HapticEffect, HapticsService } from '@/services';

export class FakeHaptics implements HapticsService {
  readonly playedEffects: HapticEffect[] = [];

  play(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}
