import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../foundation/Icon';
import { useStatusStyle } from '../foundation/statusStyles';
import { Text } from '../foundation/Text';
import { useAnnouncement } from '../foundation/useAnnouncement';

type NoticeTone = 'neutral' | 'warning' | 'success' | 'error';

const DEFAULT_ICONS: Record<NoticeTone, IconName> = {
  neutral: 'information-circle',
  warning: 'warning',
  success: 'checkmark-circle',
  error: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  accessory?: ReactNode;
  className?: string;
}

/** An inline banner. Screen readers hear `title` when it is set, so a ticking `message` is not repeated. */
export function Notice({ message, title, tone = 'warning', icon, accessory, className }: NoticeProps): ReactElement {
  const { backgroundClass, contentTone } = useStatusStyle(tone);
  const emphasisTone = tone === 'error' || tone === 'success' ? contentTone : 'default';
  useAnnouncement(tone === 'neutral' ? null : (title ?? message));

  return (
    <View className={clsx('min-h-11 flex-row items-center gap-3 rounded-card px-4 py-2.5', backgroundClass, className)}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={emphasisTone} />
      <View accessible className="flex-1">
        <Text variant="bodySmall" weight={title ? 'bold' : 'medium'} tone={emphasisTone}>
          {title ?? message}
        </Text>
        {Boolean(title) && (
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}
