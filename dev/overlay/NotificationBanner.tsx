import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import type { MemoryScheduler } from '../../test/standIns/memoryScheduler';

/** The most recent notification that is still showing. */
export function NotificationBanner({ scheduler }: { scheduler: MemoryScheduler }): ReactNode {
  const styles = useStyles();
  const delivery = useStore(scheduler.system, ({ deliveries }) =>
    Object.values(deliveries).findLast(({ isVisible }) => isVisible),
  );
  if (!delivery) return null;

  const { id, title, body, logButton } = delivery.request;
  return (
    <View testID="notification" role="alert" style={styles.banner}>
      <ListRow
        icon="water"
        title={title}
        subtitle={body}
        onPress={() => scheduler.respond(id, 'open')}
        trailing={
          <IconButton
            label="Dismiss notification"
            icon="close"
            onPress={() => scheduler.dismiss(id)}
          />
        }
      />
      <View style={styles.actions}>
        <Button
          label={logButton.title}
          variant="plain"
          onPress={() => scheduler.respond(id, 'log')}
        />
        <Button label="Snooze" variant="plain" onPress={() => scheduler.respond(id, 'snooze')} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  banner: {
    position: 'absolute',
    top: SPACING.sm,
    width: '96%',
    maxWidth: 420,
    left: 0,
    right: 0,
    marginHorizontal: 'auto',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: `0 12px 32px ${palette.overlayShadow}`,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
}));
