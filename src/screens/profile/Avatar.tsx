import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getInitial } from '@/domain/text';
import { RADIUS } from '@/theme/metrics';

export function Avatar({ name, color }: { name: string; color: string }): ReactNode {
  const initial = getInitial(name);
  return (
    <View aria-hidden testID="avatar" style={[styles.avatar, { backgroundColor: color }]}>
      {initial === '' ? (
        <Icon name="person" size={26} color="onWater" />
      ) : (
        <Text variant="heading" color="onWater" allowFontScaling={false}>
          {initial}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 60,
    height: 60,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
