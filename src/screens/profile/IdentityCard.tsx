import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextWidth } from '@/components/useTextWidth';
import { formatMonth } from '@/domain/dateFormat';
import { getDayKey } from '@/domain/days';
import type { Profile } from '@/domain/model';
import { getInitial } from '@/domain/text';
import { RADIUS } from '@/theme/metrics';
import { Avatar } from './Avatar';

/** Below this text width, the name goes under the avatar so that its words stay whole. */
const MIN_WIDTH_FOR_ROW = 260;

export function IdentityCard({ profile }: { profile: Profile }): ReactNode {
  const isRow = useTextWidth() >= MIN_WIDTH_FOR_ROW;
  const title = profile.name ?? 'Add your name';
  const subtitle = `Tracking since ${formatMonth(getDayKey(profile.createdAt))}`;
  const visibleTexts = [getInitial(profile.name ?? ''), title, subtitle].filter(Boolean);
  return (
    <Touchable
      label={`Name and colour, ${visibleTexts.join(', ')}`}
      onPress={() => router.navigate('/identity')}
      style={styles.target}
    >
      <Card style={isRow && styles.row}>
        <Avatar name={profile.name ?? ''} color={profile.avatarColor} />
        <View style={isRow && styles.text}>
          <Text variant="subheading" isCentered={!isRow}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText" isCentered={!isRow}>
            {subtitle}
          </Text>
        </View>
        {isRow && <Icon name="chevron-forward" size={18} color="secondaryText" />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
