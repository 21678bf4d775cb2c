import { useUnreadMessageCount } from '@oriole/client/orders';
import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, useOpenUrl, type IconName } from '@/components';
import { getNavigationUrl } from '@/features/job-steps/navigationUrl';
import type { DriverNavigation } from '@/routes/driverRouteTypes';
import { useActiveJob } from '../DriverContext';
import { JobOptionsSheet } from './JobOptionsSheet';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isEmphasized?: boolean;
  badgeCount?: number;
  accessibilityLabel?: string;
}

function Shortcut({
  icon,
  label,
  onPress,
  isEmphasized = false,
  badgeCount = 0,
  accessibilityLabel,
}: ShortcutProps): ReactElement {
  const tone = isEmphasized ? 'inverse' : 'default';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      className={clsx(
        'min-h-16 flex-1 items-center justify-center gap-1 rounded-card py-2',
        isEmphasized ? 'bg-foreground' : 'bg-surface-muted',
      )}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="bodySmall" weight="semibold" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <View className="absolute right-2 top-1.5 h-5 min-w-5 items-center justify-center rounded-pill bg-brand px-1">
          <Text variant="caption" weight="bold" tone="onBrand" allowFontScaling={false}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function JobShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<DriverNavigation>();
  const openUrl = useOpenUrl();
  const { order, step } = useActiveJob();
  const unreadCount = useUnreadMessageCount(order);
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);

  return (
    <View className="flex-row gap-2">
      <Shortcut
        icon="navigate"
        label={t('jobs.active.navigate')}
        isEmphasized={step.type === 'arrive'}
        onPress={() => openUrl(getNavigationUrl(step.stop))}
      />
      <Shortcut icon="call" label={t('jobs.active.call')} onPress={() => openUrl(`tel:${step.stop.contactPhone}`)} />
      <Shortcut
        icon="chatbubble-ellipses"
        label={t('jobs.active.chat')}
        badgeCount={unreadCount}
        accessibilityLabel={unreadCount > 0 ? t('jobs.active.chatUnread', { unreadCount }) : undefined}
        onPress={() => navigation.navigate('Chat', { orderId: order.id })}
      />
      <Shortcut icon="ellipsis-horizontal" label={t('jobs.active.more')} onPress={() => setAreOptionsVisible(true)} />
      <JobOptionsSheet isVisible={areOptionsVisible} onClose={() => setAreOptionsVisible(false)} />
    </View>
  );
}
