import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ArrowPathIcon, ClipboardIcon, EllipsisVerticalIcon, TrashIcon } from "react-native-heroicons/outline";

import { ON_NOTE } from "@/constants/noteColors";
import { RADIUS, SPACE } from "@/constants/theme";
import type { LinkCard } from "@/domain/records";
import { Refusal } from "@/domain/refusal";
import { useAction } from "@/hooks/store";
import { useNoteParts } from "@/hooks/useNoteParts";
import { t } from "@/libs/i18n";
import { openLink } from "@/libs/links/openLink";
import { fillLinkCard, removeLinkCard } from "@/store/links/actions";

import { IconButton } from "../ui/IconButton";
import { MenuSheet } from "../ui/MenuSheet";
import { Touchable } from "../ui/Touchable";
import { LinkFace, linkName } from "./LinkFace";

function LinkRow({ link }: { link: LinkCard }): ReactElement {
  const [menuOpen, setMenuOpen] = useState(false);
  const act = useAction();
  const refresh = (): unknown =>
    act(async (dispatch) => {
      if (!(await dispatch(fillLinkCard(link)))) throw new Refusal("links.noPreview");
    });

  return (
    <View style={styles.row}>
      <Touchable role="link" onPress={() => act(() => openLink(link.url))} style={styles.link}>
        <LinkFace link={link} />
      </Touchable>
      <IconButton
        icon={EllipsisVerticalIcon}
        label={t("links.options", { name: linkName(link) })}
        color={ON_NOTE.ink}
        onPress={() => setMenuOpen(true)}
      />
      {menuOpen && (
        <MenuSheet
          title={linkName(link)}
          onClose={() => setMenuOpen(false)}
          items={[
            { label: t("links.copy"), icon: ClipboardIcon, onPress: () => act(() => setStringAsync(link.url)) },
            { label: t("links.refresh"), icon: ArrowPathIcon, onPress: refresh },
            { label: t("links.unlink"), icon: TrashIcon, danger: true, onPress: () => act(removeLinkCard(link.id)) },
          ]}
        />
      )}
    </View>
  );
}

/** A note's link cards, oldest first. */
export function NoteLinks({ noteId }: { noteId: string }): ReactElement {
  const links = useNoteParts("linkCards", noteId);
  return (
    <>
      {links?.map((link) => (
        <LinkRow key={link.id} link={link} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.card, backgroundColor: ON_NOTE.panel },
  link: { flex: 1, minHeight: 60, paddingLeft: SPACE.md, paddingVertical: SPACE.md },
});
