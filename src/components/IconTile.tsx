import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { Icon, type IconName } from './Icon';

export function IconTile({ name }: { name: IconName }): ReactNode {
  return (
    <Tile>
      <Icon name={name} color="accent" />
    </Tile>
  );
}

/** The tinted square behind a row's picture. */
export function Tile({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = usePalette().accentTint;
  return <View style={[styles.tile, { backgroundColor }]}>{children}</View>;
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
