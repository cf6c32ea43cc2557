import { useState, type ReactElement, type ReactNode } from "react";

import { monthOf, wallAt, type Wall } from "@/domain/alarms/wall";
import { useNow } from "@/hooks/useNow";

import { MonthView } from "../../calendar/MonthView";
import { Sheet } from "../../ui/Sheet";

interface Props {
  title: string;
  day: Wall | null;
  /** Where to open while no day is chosen. */
  near?: Wall;
  onPick: (day: Wall) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Picks a day with one tap. */
export function DaySheet({ title, day, near, onPick, onClose, footer }: Props): ReactElement {
  const now = useNow();
  const [month, setMonth] = useState(monthOf(day ?? near ?? wallAt(now)));

  function pick(picked: Wall): void {
    onPick(picked);
    onClose();
  }

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <MonthView steady month={month} chosen={day} onMonth={setMonth} onChoose={pick} />
    </Sheet>
  );
}
