import type { ReactElement } from "react";
import { View } from "react-native";

import { useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { selectBoards } from "@/store/boards/selectors";

import { ChoiceRow } from "../ui/ChoiceRow";

interface Props {
  chosen: readonly string[];
  onChoose: (boardId: string) => unknown;
  several?: boolean;
  /** A board to leave out. */
  except?: string;
}

/** The boards as rows to choose from, for a sheet. */
export function BoardChoices({ chosen, onChoose, several = false, except }: Props): ReactElement {
  const boards = useAppSelector(selectBoards).filter(({ id }) => id !== except);
  return (
    <View role={several ? "group" : "radiogroup"} aria-label={t("common.sections.boards")}>
      {boards.map(({ id, name }) => (
        <ChoiceRow key={id} label={name} several={several} chosen={chosen.includes(id)} onPress={() => onChoose(id)} />
      ))}
    </View>
  );
}
