import { Fragment, type ReactElement } from "react";
import { Platform, StyleSheet, Text, type TextStyle } from "react-native";

import { ON_NOTE } from "@/constants/noteColors";
import { FONT, TYPE } from "@/constants/theme";
import { readableColor } from "@/domain/body/colors";
import { darkestPaper, type Background } from "@/domain/body/paper";
import { CARD, insetsOf, type Band, type CardLayout } from "@/domain/canvas/cardLayout";
import type { FontKind } from "@/domain/canvas/textWidth";
import type { NoteFace } from "@/domain/notes/face";
import type { PreviewSpan } from "@/domain/notes/preview";
import { titleOf } from "@/libs/i18n";

const FAMILIES = Platform.select<Record<FontKind, string>>({
  ios: { serif: "Georgia", mono: "Menlo", hand: "Noteworthy" },
  default: { serif: "serif", mono: "monospace", hand: "cursive" },
});

export function styleOf({ bold, italic, strike, underline, color, font }: PreviewSpan, background: Background): TextStyle {
  const inter = bold ? (italic ? FONT.boldItalic : FONT.bold) : italic ? FONT.italic : FONT.regular;
  return {
    fontFamily: font ? FAMILIES[font] : inter,
    ...(font && { fontWeight: bold ? "bold" : "normal", fontStyle: italic ? "italic" : "normal" }),
    ...(color && { color: readableColor(color, darkestPaper(background)) }),
    ...(underline && { textDecorationLine: "underline" }),
    ...(strike && { textDecorationLine: underline ? "underline line-through" : "line-through" }),
  };
}

const isPlain = (span: PreviewSpan): boolean => Object.keys(span).length === 1;

interface Props {
  face: NoteFace;
  layout: CardLayout;
  /** Text is set this many times too large and scaled back, as iOS enlarges a picture of text and not the text. */
  density: number;
}

/** A card's title and lines. They follow the canvas's zoom, not the system's text size, which the list view follows. */
export function CardWords({ face, layout, density }: Props): ReactElement {
  function placed(
    { top, height }: Band,
    inset: number,
    type: { fontSize: number; lineHeight: number },
    look: TextStyle
  ): object {
    const place = { top, left: CARD.padding + inset, width: Math.max(0, face.width - 2 * CARD.padding - inset) * density };
    const dense = density > 1 && {
      fontSize: type.fontSize * density,
      lineHeight: type.lineHeight * density,
      transformOrigin: "left top",
      transform: [{ scale: 1 / density }],
    };
    return { allowFontScaling: false, numberOfLines: height / type.lineHeight, style: [look, place, dense] };
  }

  return (
    <>
      {layout.title && (
        <Text {...placed(layout.title, face.locked ? CARD.lead : 0, TYPE.cardTitle, styles.title)}>{titleOf(face)}</Text>
      )}
      {layout.lines.map(({ line, ...band }) => (
        <Fragment key={band.top}>
          {line.marker !== undefined && (
            <Text {...placed(band, insetsOf(line).mark, TYPE.small, styles.line)}>{line.marker}</Text>
          )}
          <Text {...placed(band, insetsOf(line).words, TYPE.small, line.task?.checked ? styles.done : styles.line)}>
            {line.spans.map((span, index) =>
              isPlain(span) ? (
                span.text
              ) : (
                <Text key={index} style={styleOf(span, face)}>
                  {span.text}
                </Text>
              )
            )}
          </Text>
        </Fragment>
      ))}
    </>
  );
}

const WORDS = { position: "absolute", maxWidth: 1e6, color: ON_NOTE.ink } as const;

const styles = StyleSheet.create({
  title: { ...WORDS, ...TYPE.cardTitle },
  line: { ...WORDS, ...TYPE.small },
  done: { ...WORDS, ...TYPE.small, color: ON_NOTE.muted, textDecorationLine: "line-through" },
});
