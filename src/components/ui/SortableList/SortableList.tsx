import { useRef, type ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";

import { RowDragContext, SortableRow } from "./SortableRow";
import { useRowDrag } from "./useRowDrag";

interface Props<Item> extends Pick<
  FlatListProps<Item>,
  "ListEmptyComponent" | "ListFooterComponent" | "contentContainerStyle"
> {
  items: readonly Item[];
  /** Rows are of one height. A press while `isDragging` is the end of a drag, and should do nothing. */
  renderRow: (item: Item, isDragging: () => boolean) => ReactElement;
  onMove: (item: Item, index: number) => Promise<unknown>;
}

/** A list whose rows are put in order by holding one and dragging it. */
export function SortableList<Item extends { id: string }>({ items, renderRow, onMove, ...props }: Props<Item>): ReactElement {
  const list = useRef<FlatList<Item>>(null);
  const drag = useRowDrag(list, items.length, async (from, to) => items[from] && onMove(items[from], to));

  return (
    <RowDragContext value={drag}>
      <FlatList
        {...props}
        ref={list}
        data={items}
        renderItem={({ item }) => renderRow(item, drag.isBusy)}
        CellRendererComponent={SortableRow}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => drag.measured({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => drag.measured({ viewport: nativeEvent.layout.height })}
        onContentSizeChange={(_width, content) => drag.measured({ content })}
      />
    </RowDragContext>
  );
}
