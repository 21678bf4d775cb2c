import { useErrorMessage } from '@oriole/client/formatting';
import { TEXT_LIMITS } from '@oriole/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip, IconButton, showToast, TextField } from '@/components';

interface ChatComposerProps {
  senderRole: 'customer' | 'driver';
  recipientName: string;
  sendMessage: (text: string) => Promise<void>;
}

export function ChatComposer({ senderRole, recipientName, sendMessage }: ChatComposerProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [typedText, setTypedText] = useState('');
  const quickReplies = Object.values(t(`tracking.chat.quickReplies.${senderRole}`, { returnObjects: true }));
  const inputLabel = t('tracking.chat.inputLabel', { name: recipientName });
  const hasText = typedText.trim() !== '';

  function sendText(text: string): void {
    sendMessage(text).catch((error: unknown) => {
      setTypedText((laterText) => `${text} ${laterText}`.trim());
      showToast({ tone: 'error', message: getErrorMessage(error) });
    });
  }

  function sendTypedText(): void {
    if (hasText) {
      setTypedText('');
      sendText(typedText);
    }
  }

  return (
    <View className="gap-2 pb-2 pt-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter py-1"
      >
        {quickReplies.map((reply) => (
          <Chip key={reply} label={reply} onPress={() => sendText(reply)} />
        ))}
      </ScrollView>
      <View className="flex-row items-center gap-2 px-gutter">
        <View className="flex-1">
          <TextField
            label={inputLabel}
            placeholder={inputLabel}
            isLabelHidden
            value={typedText}
            onChangeText={setTypedText}
            maxLength={TEXT_LIMITS.message}
            returnKeyType="send"
            submitBehavior="submit"
            onSubmitEditing={sendTypedText}
          />
        </View>
        <IconButton
          icon="send"
          variant="primary"
          size={52}
          label={t('tracking.chat.send')}
          isDisabled={!hasText}
          onPress={sendTypedText}
        />
      </View>
    </View>
  );
}
