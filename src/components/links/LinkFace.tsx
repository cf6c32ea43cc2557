import { uniq } from "es-toolkit/array";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LinkIcon } from "react-native-heroicons/outline";

import { ON_NOTE } from "@/constants/noteColors";
import { FONT, RADIUS, SPACE } from "@/constants/theme";
import { hostOf } from "@/domain/links/address";
import type { LinkCard } from "@/domain/records";
import { useMediaUri } from "@/hooks/useMediaUri";

import { Icon } from "../ui/icons";
import { Text } from "../ui/Text";

function Picture({ fileKey, size }: { fileKey: string; size: number }): ReactElement {
  const uri = useMediaUri(fileKey);
  return <Image accessibilityLabel="" source={uri ? { uri } : null} style={[styles.picture, { width: size, height: size }]} />;
}

export const linkName = ({ title, url }: LinkCard): string => title ?? url.replace(/^https?:\/\/(www\.)?|\/$/gi, "");

/** A link's picture, title and site, or its bare address while it has no preview. `small` is for a card on the canvas. */
export function LinkFace({ link, small = false }: { link: LinkCard; small?: boolean }): ReactElement {
  const { title, siteName, imageKey, url } = link;
  // A page names itself as it likes, so the editor also shows where the link really leads.
  const site = small
    ? (siteName ?? hostOf(url))
    : uniq([siteName, hostOf(url)])
        .filter(Boolean)
        .join(" · ");
  return (
    <View style={[styles.face, small && styles.small]}>
      {imageKey ? (
        <Picture fileKey={imageKey} size={small ? 36 : 64} />
      ) : (
        !small && <Icon glyph={LinkIcon} color={ON_NOTE.ink} />
      )}
      <View style={styles.words}>
        <Text
          variant={small ? "detail" : "body"}
          tone="ink"
          numberOfLines={title ? 2 : 3}
          allowFontScaling={!small}
          style={title ? styles.title : styles.address}
        >
          {linkName(link)}
        </Text>
        {title !== null && (
          <Text variant={small ? "tiny" : "detail"} tone="mutedInk" numberOfLines={1} allowFontScaling={!small}>
            {site}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A link on a note's card. It fills the box that it is given. */
export const CardLink = ({ link }: { link: LinkCard }): ReactElement => <LinkFace link={link} small />;

const styles = StyleSheet.create({
  face: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: SPACE.md },
  small: { paddingHorizontal: SPACE.sm, gap: SPACE.sm, borderRadius: RADIUS.small, backgroundColor: ON_NOTE.panel },
  picture: { borderRadius: RADIUS.small, backgroundColor: ON_NOTE.chip },
  words: { flex: 1 },
  title: { fontFamily: FONT.semibold },
  address: { textDecorationLine: "underline" },
});
