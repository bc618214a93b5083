import type { ReactNode } from 'react';
import { Text } from '@/components/Text';

interface PercentTextProps {
  percent: number;
  /** The height of the drop. */
  height: number;
  isSubmerged: boolean;
}

export function PercentText({ percent, height, isSubmerged }: PercentTextProps): ReactNode {
  return (
    <Text
      variant="figure"
      color={isSubmerged ? 'onWater' : 'accent'}
      isCentered
      isTabular
      allowFontScaling={false}
      style={{ fontSize: height * 0.175, lineHeight: height * 0.22 }}
    >
      {`${percent}%`}
    </Text>
  );
}
