import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';
import { FormActions } from '@/components/FormActions';
import { FormRow } from '@/components/FormRow';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/features/sheet/Sheet';
import { Touchable } from '@/components/Touchable';
import { useSheet } from '@/features/sheet/useSheet';
import { useAppState, useRuntime } from '@/store/hooks';
import { updateProfile } from '@/store/preferences';
import { selectProfile } from '@/store/selectors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { AVATAR_COLORS } from '@/theme/palettes';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSubmitOnce } from '@/features/forms/useSubmitOnce';
import { Avatar } from './Avatar';
import { NAME_SCHEMA, NameField } from '@/features/forms/NameField';

const IDENTITY_SCHEMA = z.object({ name: NAME_SCHEMA, avatarColor: z.string() });

export function IdentitySheet(): ReactNode {
  const runtime = useRuntime();
  const profile = useAppState(selectProfile);
  const sheet = useSheet();
  const submitOnce = useSubmitOnce(sheet.closeSheet);
  const { control, handleSubmit } = useSchemaForm(IDENTITY_SCHEMA, {
    name: profile.name ?? '',
    avatarColor: profile.avatarColor,
  });
  const name = useController({ control, name: 'name' });
  const avatarColor = useController({ control, name: 'avatarColor' }).field;
  const saveProfile = handleSubmit((changes) => submitOnce(() => updateProfile(runtime, changes)));

  return (
    <Sheet controller={sheet} title="About you" footer={<FormActions onSave={saveProfile} />}>
      <Avatar name={name.field.value} color={avatarColor.value} />
      <NameField
        value={name.field.value}
        error={name.fieldState.error?.message}
        onChangeText={name.field.onChange}
      />
      <FormRow label="Avatar colour">
        <View
          role="radiogroup"
          collapsable={false}
          aria-label="Avatar colour"
          style={styles.swatches}
        >
          {Object.entries(AVATAR_COLORS).map(([label, color]) => (
            <Touchable
              key={color}
              role="radio"
              allowsRapidTaps
              aria-checked={color === avatarColor.value}
              label={label}
              onPress={() => avatarColor.onChange(color)}
              style={[styles.swatch, { backgroundColor: color }]}
            >
              {color === avatarColor.value && (
                <Icon name="checkmark-sharp" size={22} color="onWater" />
              )}
            </Touchable>
          ))}
        </View>
      </FormRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  swatch: {
    flexGrow: 1,
    flexBasis: '21%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
