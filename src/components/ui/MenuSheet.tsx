import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Row, type RowProps } from "./Row";
import { Sheet } from "./Sheet";

export type MenuItem = Pick<RowProps, "label" | "icon" | "detail" | "value" | "danger" | "disabled"> & {
  onPress: () => unknown;
};

interface Props {
  title: string;
  /** `false` leaves an item out. */
  items: readonly (MenuItem | false)[];
  onClose: () => void;
  /** Shown above the items. */
  children?: ReactNode;
}

/** A menu. Choosing an item closes it and then acts. */
export function MenuSheet({ title, items, onClose, children }: Props): ReactElement {
  const choose = (item: MenuItem): void => {
    onClose();
    item.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View>{items.map((item) => item && <Row key={item.label} {...item} onPress={() => choose(item)} />)}</View>
    </Sheet>
  );
}
