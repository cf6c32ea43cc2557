import { mapValues } from "es-toolkit/object";
import {
  BellIcon,
  CameraIcon,
  LinkIcon,
  MapPinIcon,
  MicrophoneIcon,
  PaperClipIcon,
  PencilIcon,
  PhotoIcon,
  TagIcon,
} from "react-native-heroicons/outline";

import type { NoteColor } from "@/constants/noteColors";
import { useAction } from "@/hooks/store";
import { attachPicked } from "@/store/attachments/pick";

import type { Glyph } from "../ui/icons";
import type { SheetName } from "./EditorSheet";

const INSERTS = {
  photo: { icon: PhotoIcon, color: "sky", pick: "photos" },
  camera: { icon: CameraIcon, color: "aqua", pick: "camera" },
  document: { icon: PaperClipIcon, color: "sand", pick: "documents" },
  voice: { icon: MicrophoneIcon, color: "rose", sheet: "voice" },
  link: { icon: LinkIcon, color: "iris", sheet: "link" },
  drawing: { icon: PencilIcon, color: "apricot", sheet: "drawing" },
  alarm: { icon: BellIcon, color: "butter", sheet: "alarm" },
  place: { icon: MapPinIcon, color: "mint", sheet: "place" },
  tags: { icon: TagIcon, color: "lilac", sheet: "tags" },
} as const;

interface Insert {
  name: keyof typeof INSERTS;
  icon: Glyph;
  color: NoteColor;
  onPress: () => unknown;
}

/** All that can be added to a note besides text. */
export function useInserts(noteId: string, onSheet: (sheet: SheetName) => void): Record<Insert["name"], Insert> {
  const act = useAction();
  return mapValues(INSERTS, (insert, name) => ({
    ...insert,
    name,
    onPress: () => ("sheet" in insert ? onSheet(insert.sheet) : act(attachPicked(noteId, insert.pick))),
  }));
}
