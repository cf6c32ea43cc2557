import { range } from "es-toolkit/math";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChevronDownIcon, ChevronLeftIcon, ChevronRightIcon, ChevronUpIcon } from "react-native-heroicons/outline";

import { RADIUS, SIZE, SPACE } from "@/constants/theme";
import { monthStart } from "@/domain/alarms/wall";
import { t } from "@/libs/i18n";

import { formatWall } from "../alarms/describe";
import { IconButton } from "../ui/IconButton";
import { Icon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { ChoiceGrid } from "./ChoiceGrid";
import { MonthGrid, type MonthGridProps } from "./MonthGrid";
import { Swipeable } from "./Swipeable";

/** A month to swipe through. Its name opens the whole year, for a long jump. */
export function MonthView({ onMonth, ...grid }: MonthGridProps & { onMonth: (month: number) => void }): ReactElement {
  const [showsYear, setShowsYear] = useState(false);
  const { month, steady } = grid;
  const january = Math.floor(month / 12) * 12;
  const name = formatWall(monthStart(month), { month: showsYear ? undefined : "long", year: "numeric" });
  const page = showsYear ? "year" : "month";
  const turn = (pages: number): void => onMonth(month + pages * (showsYear ? 12 : 1));

  function jump(index: number): void {
    onMonth(january + index);
    setShowsYear(false);
  }

  return (
    <View style={styles.view}>
      <View style={styles.header}>
        <Touchable
          aria-label={t("alarms.calendar.chooseMonth", { month: name })}
          aria-expanded={showsYear}
          onPress={() => setShowsYear(!showsYear)}
          style={styles.name}
        >
          <Text aria-live="polite" variant={steady ? "strong" : "heading"} style={styles.words}>
            {name}
          </Text>
          <Icon glyph={showsYear ? ChevronUpIcon : ChevronDownIcon} size={16} strokeWidth={2.2} />
        </Touchable>
        <IconButton icon={ChevronLeftIcon} label={t(`alarms.calendar.previous.${page}`)} onPress={() => turn(-1)} />
        <IconButton icon={ChevronRightIcon} label={t(`alarms.calendar.next.${page}`)} onPress={() => turn(1)} />
      </View>
      {showsYear ? (
        <View style={styles.year}>
          <ChoiceGrid
            label={name}
            columns={3}
            choices={range(12).map((index) => formatWall(monthStart(january + index), { month: "short" }))}
            chosen={month - january}
            onChoose={jump}
          />
        </View>
      ) : (
        <Swipeable onTurn={turn}>
          <MonthGrid {...grid} />
        </Swipeable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones it reaches into the margin, so that each day stays a full target.
  view: { width: "100%", minWidth: 7 * SIZE.target, alignSelf: "center" },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  name: {
    flex: 1,
    borderRadius: RADIUS.card,
    minHeight: SIZE.target,
    paddingLeft: SPACE.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  words: { flexShrink: 1 },
  year: { padding: SPACE.sm },
});
