import type { ReactElement } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { type ColorName, useColors } from '../styles/theme';
import { typography } from '../styles/typography';

// In a browser, one long word would otherwise push out of a row.
const CONTAINED = { minWidth: 0, maxWidth: '100%' } as const;

interface Props extends TextProps {
  preset?: keyof typeof typography;
  color?: ColorName;
  /** Announces it as a heading of this level. */
  level?: 1 | 2;
}

export function Text({ preset = 'body', color, level, style, ...props }: Props): ReactElement {
  const colors = useColors();
  const isQuiet = preset === 'detail' || preset === 'note' || preset === 'caption';
  return (
    <PlainText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[CONTAINED, typography[preset], { color: colors[color ?? (isQuiet ? 'muted' : 'ink')] }, style]}
    />
  );
}
