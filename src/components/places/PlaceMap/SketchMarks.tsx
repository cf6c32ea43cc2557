import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { ArrowUpIcon, MapPinIcon } from "react-native-heroicons/outline";

import { NOTE_COLORS, ON_NOTE } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";
import { distanceM, type Circle, type Position } from "@/domain/places/geo";
import { pointOf, type SketchFrame, type SketchPoint } from "@/domain/places/sketch";
import type { SavedPlace } from "@/domain/records";
import { usePalette } from "@/hooks/usePalette";
import { t } from "@/libs/i18n";

import { Icon } from "../../ui/icons";
import { Text } from "../../ui/Text";
import { formatDistance } from "../words";

const PIN_SIZE = 32;
const CAPTION = { gap: 10, height: 18 };
const SCALE = { lengthsM: [5000, 2000, 1000, 500, 200, 100, 50], widest: 72 };

interface InFrame {
  frame: SketchFrame;
}

const disc = ({ x, y }: SketchPoint, radius: number): ViewStyle => ({
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
  borderRadius: radius,
});

interface CaptionProps extends InFrame {
  point: SketchPoint;
  text: string;
  /** The position that the caption must not overlap. */
  subject: Position | null;
}

/** A label above or below `point`, clamped to `frame`. */
function Caption({ frame, point: { x, y }, text, subject }: CaptionProps): ReactElement {
  const [over, under] = [y - CAPTION.gap - CAPTION.height, y + CAPTION.gap];
  const isAboveSubject = subject !== null && y < pointOf(frame, subject).y - SPACE.sm;
  const top = (isAboveSubject && over >= 0) || under + CAPTION.height > frame.height ? over : under;
  return (
    <View style={[styles.captionRow, { top }]}>
      <View style={{ flex: x }} />
      <Text variant="detail" tone="muted" numberOfLines={1} style={[styles.caption, { backgroundColor: usePalette().ground }]}>
        {text}
      </Text>
      <View style={{ flex: frame.width - x }} />
    </View>
  );
}

export function PinMark({ frame, circle }: InFrame & { circle: Circle }): ReactElement {
  const { accent } = usePalette();
  const shape = disc(pointOf(frame, circle), circle.radiusM / frame.metresPerPoint);
  return (
    <View
      accessible
      role="img"
      aria-label={t("places.map.label", { radius: formatDistance(circle.radiusM) })}
      style={[styles.mark, shape, { borderColor: accent, backgroundColor: `${accent}20` }]}
    >
      <View style={styles.pin}>
        <Icon glyph={MapPinIcon} size={PIN_SIZE} color={accent} />
      </View>
    </View>
  );
}

export function UserMark({ frame, user, pin }: InFrame & { user: Position; pin: Position | null }): ReactElement {
  const palette = usePalette();
  const point = pointOf(frame, user);
  const distance = pin ? distanceM(user, pin) : 0;
  const turned = { borderColor: palette.text, transform: [{ rotate: `${point.bearing}deg` }] };
  return (
    <>
      <View style={[styles.mark, styles.user, disc(point, point.beyond ? 11 : 8), turned]}>
        {point.beyond && <Icon glyph={ArrowUpIcon} size={12} strokeWidth={3} color={ON_NOTE.ink} />}
      </View>
      <Caption
        frame={frame}
        point={point}
        subject={pin}
        text={distance < 5 ? t("places.map.youOnly") : t("places.map.you", { distance: formatDistance(distance) })}
      />
    </>
  );
}

export function SavedMark({ frame, place, subject }: InFrame & { place: SavedPlace; subject: Position }): ReactElement | null {
  const palette = usePalette();
  const point = pointOf(frame, place);
  if (point.beyond) return null;
  return (
    <>
      <View style={[styles.mark, disc(point, 5), { borderColor: palette.muted }]} />
      <Caption frame={frame} point={point} subject={subject} text={place.name} />
    </>
  );
}

export function ScaleBar({ frame: { metresPerPoint } }: InFrame): ReactElement {
  const palette = usePalette();
  const metres = SCALE.lengthsM.find((length) => length / metresPerPoint <= SCALE.widest) ?? SCALE.widest * metresPerPoint;
  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.bar, { width: metres / metresPerPoint, borderColor: palette.muted }]} />
      <Text variant="tiny" tone="muted">
        {formatDistance(metres)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: "absolute", borderWidth: 2, alignItems: "center", justifyContent: "center" },
  // Its tip marks the centre.
  pin: { transform: [{ translateY: -0.4 * PIN_SIZE }] },
  user: { backgroundColor: NOTE_COLORS.sky },
  captionRow: { position: "absolute", left: 0, right: 0, flexDirection: "row" },
  caption: { maxWidth: "60%", paddingHorizontal: 6, borderRadius: RADIUS.small },
  scale: { position: "absolute", top: SPACE.md, right: SPACE.md, alignItems: "flex-end", gap: 2 },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
});
