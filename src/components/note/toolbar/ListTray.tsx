import type { ReactElement } from "react";
import { ListBulletIcon } from "react-native-heroicons/outline";

import { LIST_KINDS } from "@/editor/messages";
import { t } from "@/libs/i18n";

import { ChecklistIcon, IndentIcon, NumberedIcon, OutdentIcon } from "./glyphs";
import type { TrayProps } from "./TextTray";
import { Tool, ToolRow } from "./Tool";

const LIST_ICONS = { bulletList: ListBulletIcon, orderedList: NumberedIcon, taskList: ChecklistIcon };

export function ListTray({ formats, format }: TrayProps): ReactElement {
  return (
    <ToolRow>
      {LIST_KINDS.map((list) => (
        <Tool
          key={list}
          icon={LIST_ICONS[list]}
          label={t(`editor.listKinds.${list}`)}
          on={formats.list === list}
          onPress={() => format({ name: "list", list })}
        />
      ))}
      <Tool
        icon={OutdentIcon}
        label={t("editor.outdent")}
        disabled={!formats.list}
        onPress={() => format({ name: "outdent" })}
      />
      <Tool
        icon={IndentIcon}
        label={t("editor.indent")}
        disabled={!formats.canIndent}
        onPress={() => format({ name: "indent" })}
      />
    </ToolRow>
  );
}
