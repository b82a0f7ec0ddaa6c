import escapeRegExp from 'lodash/escapeRegExp';
import { Children, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  fontSizes,
  type ForegroundColor,
  getFontFamily,
  getFontMetrics,
  getForegroundColor,
  lineHeightRatio,
  splitByScript,
  type TextSize,
} from '../../theme';

/** The system's text size setting enlarges text up to this size, and at most twofold. */
const MAX_SCALED_FONT_SIZE = 44;

export interface ThemedTextProps extends TextProps {
  size?: TextSize;
  color?: ForegroundColor;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Substrings to set in bold, such as the quantity in a translated sentence. */
  emphasis?: string[];
}

/** Text in the bundled font of each script that it contains. */
export function ThemedText({
  size = 'body',
  color = 'text',
  bold = false,
  align,
  emphasis = [],
  style,
  children,
  ...textProps
}: ThemedTextProps) {
  const fontSize = fontSizes[size];
  const plainText = typeof children === 'string' ? children : '';
  const fontFamily = getFontFamily(plainText, bold);

  function renderRuns(text: string): ReactNode {
    return splitByEmphasis(text, emphasis).map((part, partIndex) =>
      splitByScript(part).map((run, runIndex) => {
        const runFontFamily = getFontFamily(run, bold || emphasis.includes(part));
        if (runFontFamily === fontFamily) return run;
        return (
          <Text key={`${partIndex}.${runIndex}`} style={{ fontFamily: runFontFamily }}>
            {run}
          </Text>
        );
      }),
    );
  }

  return (
    <Text
      maxFontSizeMultiplier={Math.min(2, MAX_SCALED_FONT_SIZE / fontSize)}
      {...textProps}
      style={[
        {
          flexShrink: 1,
          fontFamily,
          fontSize,
          lineHeight: fontSize * lineHeightRatio,
          transform: [
            { translateY: Math.round(fontSize * getFontMetrics(plainText).baselineShift) },
          ],
          color: getForegroundColor(color),
          textAlign: align,
        },
        style,
      ]}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? renderRuns(child) : child))}
    </Text>
  );
}

function splitByEmphasis(text: string, emphasis: string[]): string[] {
  return emphasis.length === 0
    ? [text]
    : text.split(new RegExp(`(${emphasis.map(escapeRegExp).join('|')})`));
}
