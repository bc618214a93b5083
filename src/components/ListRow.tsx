import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_PADDING, MAX_FONT_SCALE, SPACING } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useTextWidth } from './useTextWidth';

/** Below this text width, the icon tile gives its space to the text. */
const MIN_WIDTH_FOR_ICON = { withChevron: 260, withTrailing: 350 };
/** Trailing controls wrap below the text rather than leave it less than this text width. */
const MIN_CONTENT_WIDTH = 100;

interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'testID' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  icon?: IconName;
  /** Takes the position of the icon. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** Overrides the accessible name, which is the title and subtitle. */
  label?: string;
  /** Replaces the chevron. It is a sibling of the pressable area, so it can be a control. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  title,
  subtitle,
  label,
  leading,
  trailing,
  children,
  ...pressProps
}: ListRowProps): ReactNode {
  const hasRoomForIcon =
    useTextWidth() >= MIN_WIDTH_FOR_ICON[trailing ? 'withTrailing' : 'withChevron'];
  const flexBasis = MIN_CONTENT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const content = (
    <>
      {hasRoomForIcon && (icon ? <IconTile name={icon} /> : leading)}
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
    </>
  );
  const contentStyle = [
    styles.content,
    { flexBasis },
    trailing ? styles.contentBeforeTrailing : null,
  ];

  return (
    <View style={styles.row}>
      {pressProps.onPress ? (
        <Touchable
          {...pressProps}
          label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
          style={contentStyle}
        >
          {content}
          {!trailing && <Icon name="chevron-forward" size={18} color="secondaryText" />}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  content: {
    flexGrow: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
    outlineOffset: -4,
  },
  contentBeforeTrailing: { paddingEnd: SPACING.sm },
  text: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.md },
});
