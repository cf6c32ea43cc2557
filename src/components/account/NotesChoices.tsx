import type { ReactElement } from "react";
import { View } from "react-native";

import { t } from "@/libs/i18n";
import type { NotesChoice } from "@/store/account/signOut";

import { ChoiceRow } from "../ui/ChoiceRow";

interface Props {
  choice: NotesChoice;
  /** What removing them means here. */
  removeHint: string;
  onChange: (choice: NotesChoice) => void;
}

export function NotesChoices({ choice, removeHint, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={t("account.notesHere.label")}>
      {(["keep", "remove"] as const).map((option) => (
        <ChoiceRow
          key={option}
          label={t(`account.notesHere.${option}`)}
          detail={option === "keep" ? t("account.notesHere.keepHint") : removeHint}
          chosen={option === choice}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
