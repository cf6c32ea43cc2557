import { lazy, Suspense, type ComponentType, type ReactElement } from "react";

/** Import and export share the Markdown libraries, so they are one chunk, which is loaded on first use. */
function onFirstUse<Props extends object>(
  pick: (screens: typeof import("./screens")) => ComponentType<Props>
): ComponentType<Props> {
  const Screen = lazy(async () => ({ default: pick(await import("./screens")) })) as ComponentType<Props>;
  return function Loaded(props: Props): ReactElement {
    return (
      <Suspense>
        <Screen {...props} />
      </Suspense>
    );
  };
}

export const BoardExport = onFirstUse((screens) => screens.BoardExport);
export const ImportFlow = onFirstUse((screens) => screens.ImportFlow);
export const NoteExport = onFirstUse((screens) => screens.NoteExport);
