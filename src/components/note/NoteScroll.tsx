import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { SPACE } from "@/constants/theme";

import { PageFrame } from "./PageFrame";
import type { PageFrameProps } from "./PageFrame/props";
import { useAttachmentInserted } from "./useAttachmentInserted";
import { usePageMessages } from "./usePageMessages";

/** The frame reaches this far under what follows it, so that a new line has room before the frame has grown. */
const SLACK = 64;

/**
 * Up to this height the frame is as tall as its text, and the whole note scrolls as one. Taller text scrolls inside
 * the frame, because all of a frame is painted again for each key.
 */
const TALLEST_FRAME = 12_000;

interface Props extends Omit<PageFrameProps, "scrolls"> {
  noteId: string | undefined;
  /** How much of the foot the toolbar covers. */
  covered: number;
  above: ReactNode;
  below: ReactNode;
}

/** A note from its title to its last attachment, with the page in between. It keeps the caret in view. */
export function NoteScroll({ page, noteId, shown, inert, covered, above, below }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const place = useRef({ offset: 0, frameTop: 0 });
  /** The kind of the attachment that was just inserted. Its layout can take several passes, so the user's next action resets it. */
  const inserted = useRef<"picture" | "file">(undefined);
  /** Where the caret is in the frame, for as long as it is to be kept in view. */
  const caret = useRef<{ top: number; bottom: number }>(undefined);
  const animated = !useReducedMotion();
  const [room, setRoom] = useState(useWindowDimensions().height);
  const [text, setText] = useState<{ noteId?: string; height: number }>();

  const measured = text !== undefined && text.noteId === noteId;
  const textHeight = measured ? text.height : room;
  const scrolls = textHeight > TALLEST_FRAME;
  const frame = scrolls ? { height: room - covered - SLACK } : { height: textHeight + SLACK, marginBottom: -SLACK };

  /** The nearest offset at which the caret is clear of the header and the toolbar. */
  function offsetForCaret(): number {
    const { offset, frameTop } = place.current;
    const span = caret.current && (scrolls ? { top: 0, bottom: frame.height } : caret.current);
    if (!span) return offset;
    return Math.max(Math.min(offset, frameTop + span.top - SPACE.sm), frameTop + span.bottom + SPACE.sm + covered - room, 0);
  }

  function revealCaret(): void {
    const y = offsetForCaret();
    if (y !== place.current.offset) scroll.current?.scrollTo({ y, animated: false });
  }

  /** Pictures render directly below the text, and files at the end. */
  function scrollToInserted(): void {
    const y = place.current.frameTop + frame.height - room / 2;
    if (inserted.current === "picture") scroll.current?.scrollTo({ y: Math.max(0, y), animated });
    if (inserted.current === "file") scroll.current?.scrollToEnd({ animated });
  }

  useAttachmentInserted(noteId, (kind) => {
    inserted.current = kind;
    if (kind) caret.current = undefined;
  });

  usePageMessages(page, (message) => {
    if (message.type === "height") setText(message);
    if (message.type === "caret") {
      caret.current = message.span ?? undefined;
      if (message.span) inserted.current = undefined;
      revealCaret();
    }
  });

  // The keyboard or one of the toolbar's trays has opened.
  const onRoomChange = useEffectEvent(revealCaret);
  useEffect(() => onRoomChange(), [room, covered]);

  useLayoutEffect(() => {
    caret.current = inserted.current = undefined;
    if (place.current.offset > 0) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [noteId]);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      // Android would scroll the whole frame into view at the first tap, and may crash when it stretches a WebView.
      scrollsChildToFocus={false}
      overScrollMode="never"
      showsVerticalScrollIndicator={!scrolls}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (place.current.offset = nativeEvent.contentOffset.y)}
      onScrollBeginDrag={() => (inserted.current = undefined)}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      onContentSizeChange={revealCaret}
      contentContainerStyle={styles.content}
    >
      <View onLayout={({ nativeEvent }) => (place.current.frameTop = nativeEvent.layout.height)} style={styles.above}>
        {above}
      </View>
      <View style={frame}>
        <PageFrame page={page} shown={shown} inert={inert} scrolls={scrolls} />
      </View>
      <View onLayout={scrollToInserted} style={styles.below}>
        {measured && below}
      </View>
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // A browser would follow the touch with a click, which takes the keyboard away again.
          event.preventDefault();
          page.focus({ atEnd: true });
        }}
        style={[styles.rest, { minHeight: covered + SPACE.xl }]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  above: { paddingHorizontal: SPACE.lg, gap: SPACE.xs },
  below: { paddingHorizontal: SPACE.lg, marginTop: SPACE.md, gap: SPACE.md },
  rest: { flexGrow: 1 },
});
