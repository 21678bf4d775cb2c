import type { ReactElement } from 'react';
import { Icon, type IconName } from '../foundation/Icon';
import { Text } from '../foundation/Text';
import { MapPill } from './MapPill';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLabelVisible?: boolean;
  className?: string;
}

export function MapButton({ icon, label, onPress, isLabelVisible = false, className }: MapButtonProps): ReactElement {
  return (
    <MapPill accessibilityLabel={label} onPress={onPress} className={className}>
      <Icon name={icon} />
      {isLabelVisible && (
        <Text variant="bodySmall" weight="semibold" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </MapPill>
  );
}
