import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LockClosedIcon, PaperClipIcon } from "react-native-heroicons/outline";

import { ON_NOTE } from "@/constants/noteColors";
import { RADIUS } from "@/constants/theme";
import { CARD, type CardLayout, type CardPill } from "@/domain/canvas/cardLayout";
import type { NoteFace } from "@/domain/notes/face";
import { t } from "@/libs/i18n";

import { AlarmPill } from "../../alarms/AlarmPill";
import { CardPhoto } from "../../attachments/CardPhoto";
import { CardDrawing } from "../../drawing/CardDrawing";
import { CardLink } from "../../links/LinkFace";
import { LockedFace } from "../../lock/LockedFace";
import { NoteBackground } from "../../note/NoteBackground";
import { PlacePill } from "../../places/PlacePill";
import { TagPill } from "../../tags/TagPills";
import { Icon } from "../../ui/icons";
import { Pill } from "../../ui/Pill";
import { CardVoice } from "../../voice/CardVoice";

function pillOf(face: NoteFace, pill: CardPill): ReactNode {
  if (pill.kind === "tag") return <TagPill id={pill.id} among={face.tagIds} />;
  if (pill.kind === "alarm") return <AlarmPill alarms={face.alarms} />;
  if (pill.kind === "place") return <PlacePill places={face.places} />;
  const documents = face.attachments.filter(({ kind }) => kind === "document");
  return <Pill icon={PaperClipIcon} label={t("canvas.documents", { count: documents.length, name: documents[0]?.name })} />;
}

function blockOf(face: NoteFace, { kind, height }: CardLayout["blocks"][number]): ReactNode {
  if (kind === "photo") return <CardPhoto face={face} />;
  if (kind === "voice") return <CardVoice face={face} />;
  if (kind === "link") return face.link && <CardLink link={face.link} />;
  if (kind === "drawing") return <CardDrawing drawingId={face.drawingIds[0] ?? ""} height={height} />;
  return <LockedFace />;
}

/** All of a card but its words. */
export function CardParts({ face, layout }: { face: NoteFace; layout: CardLayout }): ReactElement {
  return (
    <>
      {face.bgType !== "color" && (
        <View style={styles.background}>
          <NoteBackground bgType={face.bgType} bgValue={face.bgValue} />
        </View>
      )}
      {face.locked && (
        <View style={styles.lock}>
          <Icon glyph={LockClosedIcon} size={17} color={ON_NOTE.ink} />
        </View>
      )}
      {layout.blocks.map((block) => (
        <View
          key={block.kind}
          style={[styles.band, block.kind === "photo" && styles.photo, { top: block.top, height: block.height }]}
        >
          {blockOf(face, block)}
        </View>
      ))}
      {layout.pillRows.map(({ top, pills }) => (
        <View key={top} style={[styles.band, styles.pills, { top }]}>
          {pills.map((pill, place) => (
            <View key={place} style={styles.pill}>
              {pillOf(face, pill)}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  background: { position: "absolute", inset: 0, borderRadius: RADIUS.card, overflow: "hidden" },
  lock: { position: "absolute", left: CARD.padding, top: CARD.padding + 2 },
  band: { position: "absolute", left: CARD.padding, right: CARD.padding },
  photo: { borderRadius: RADIUS.small, overflow: "hidden" },
  pills: { flexDirection: "row", gap: CARD.pillGap },
  pill: { flexShrink: 1 },
});
