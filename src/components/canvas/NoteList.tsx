import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { EllipsisVerticalIcon } from "react-native-heroicons/outline";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ON_NOTE } from "@/constants/noteColors";
import { SIZE, SPACE } from "@/constants/theme";
import type { NoteFace } from "@/domain/notes/face";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";

import { AlarmPill } from "../alarms/AlarmPill";
import { PlacePill } from "../places/PlacePill";
import { TagPills } from "../tags/TagPills";
import { IconButton } from "../ui/IconButton";
import { PLUS_CLEARANCE } from "../ui/PlusButton";
import { TOP_CLEARANCE } from "./bars/Bar";
import { choose, openMenuOf } from "./input/intents";
import { nameOf } from "./noteLabel";
import { NoteTile } from "./NoteTile";

const pinnedThenAsRead = (a: NoteFace, b: NoteFace): number => Number(b.pinned) - Number(a.pinned) || a.y - b.y || a.x - b.x;

function NoteRow({ face }: { face: NoteFace }): ReactElement {
  const dispatch = useAppDispatch();
  const act = useAction();
  const openMenu = (): void => dispatch(openMenuOf(face.id));
  const pills = face.alarms.length + face.places.length + face.tagIds.length > 0 && (
    <>
      <AlarmPill alarms={face.alarms} />
      <PlacePill places={face.places} />
      <TagPills tagIds={face.tagIds} />
    </>
  );
  return (
    <View style={styles.row}>
      <NoteTile face={face} pills={pills} onPress={() => act(choose(face.id))} onLongPress={openMenu} style={styles.tile} />
      <IconButton
        icon={EllipsisVerticalIcon}
        label={t("boards.menu", { name: nameOf(face) })}
        color={ON_NOTE.ink}
        onPress={openMenu}
        style={styles.more}
      />
    </View>
  );
}

/** The board as a list, which is also the way through it for a screen reader and with large text. */
export function NoteList(): ReactElement {
  const faces = useAppSelector((state) => state.openBoard.faces);
  const insets = useSafeAreaInsets();
  const listed = useMemo(() => [...faces].sort(pinnedThenAsRead), [faces]);
  return (
    <FlashList
      data={listed}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NoteRow face={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: insets.top + TOP_CLEARANCE,
        paddingBottom: insets.bottom + PLUS_CLEARANCE,
        paddingLeft: insets.left + SPACE.lg,
        paddingRight: insets.right + SPACE.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    width: "100%",
    maxWidth: SIZE.column,
    alignSelf: "center",
    marginTop: SPACE.sm,
    marginBottom: SPACE.xs,
    justifyContent: "center",
  },
  tile: { paddingRight: SIZE.target },
  more: { position: "absolute", right: 0 },
});
