import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useSheetActions } from '@/components/sheet/SheetHost';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDay } from '@/domain/dateFormat';
import { getDayKey } from '@/domain/days';
import type { Profile } from '@/domain/model';
import { RADIUS } from '@/theme/metrics';
import { Avatar } from './Avatar';
import { IdentitySheet } from './IdentitySheet';

export function IdentityCard({ profile }: { profile: Profile }): ReactNode {
  const { openSheet } = useSheetActions();
  const title = profile.name ?? 'Add your name';
  return (
    <Touchable
      label={`Name and colour, ${title}`}
      onPress={() => openSheet(<IdentitySheet profile={profile} />)}
      style={styles.target}
    >
      <Card style={styles.card}>
        <Avatar name={profile.name ?? ''} color={profile.avatarColor} />
        <View style={styles.text}>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {`Tracking since ${formatDay(getDayKey(profile.createdAt), 'MMMM yyyy')}`}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.card },
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
