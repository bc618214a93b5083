import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';

/**
 * The content width divided by the font scale. A narrow window and large text both reduce it, so
 * one breakpoint covers both.
 */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale;
}
