import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/styles';
import { Icon, type IconName } from './Icon';

export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
