import { type ReactNode, useEffect, useRef } from 'react';
import type { Text as NativeText } from 'react-native';
import type { TextVariant } from '@/theme/typography';
import { useControls } from './controls';
import { Text } from './Text';

/** A heading that takes the screen reader's focus when it appears. */
export function FocusedHeading({
  text,
  variant,
}: {
  text: string;
  variant: TextVariant;
}): ReactNode {
  const { moveAccessibilityFocus } = useControls();
  const headingRef = useRef<NativeText>(null);

  useEffect(() => {
    if (headingRef.current) moveAccessibilityFocus(headingRef.current);
  }, [moveAccessibilityFocus]);

  return (
    <Text ref={headingRef} role="heading" variant={variant}>
      {text}
    </Text>
  );
}
