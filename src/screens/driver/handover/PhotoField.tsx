import { tokens } from '@oriole/client/design';
import type { ImageUpload } from '@oriole/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, FieldError, Icon, IconBadge, IconButton, ListRow } from '@/components';
import { useImagePicker } from '../shared/useImagePicker';

const THUMBNAIL_STYLE = { width: 48, height: 48, borderRadius: tokens.radius.callout };

interface PhotoFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, ImageUpload | null>;
  label: string;
  /** The error for a missing photo. Without it, the photo is optional. */
  requiredMessage?: string;
}

/** Camera only: the photo is evidence of this moment. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  requiredMessage,
}: PhotoFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { required: requiredMessage } });
  const { pickImage, permissionSheet } = useImagePicker(onChange);

  return (
    <View className="gap-1.5">
      <Card isPadded={false} className="flex-row items-center gap-2 px-4 py-1">
        {value ? (
          <>
            <ListRow
              className="flex-1"
              leading={
                <Image alt="" source={`data:${value.contentType};base64,${value.base64}`} style={THUMBNAIL_STYLE} />
              }
              title={t('jobs.photo.added')}
              subtitle={t('jobs.photo.retakeHint')}
              trailing={null}
              onPress={() => pickImage('camera')}
            />
            <IconButton icon="trash-outline" label={t('jobs.photo.remove')} onPress={() => onChange(null)} />
          </>
        ) : (
          <ListRow
            className="flex-1"
            leading={<IconBadge name="camera-outline" />}
            title={label}
            subtitle={t(requiredMessage ? 'jobs.photo.required' : 'common.optional')}
            trailing={<Icon name="add" size="lg" />}
            onPress={() => pickImage('camera')}
          />
        )}
      </Card>
      {error?.message ? <FieldError message={error.message} /> : null}
      {permissionSheet}
    </View>
  );
}
