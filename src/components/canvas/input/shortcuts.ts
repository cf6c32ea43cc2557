const arrows = (held: string): string[] => ["Left", "Up", "Down", "Right"].map((way) => `${held}Arrow${way}`);

/** Each command's keys: as tinykeys names them, and as the list under "?" shows them. "Mod" is Ctrl, or ⌘ on a Mac. */
export const SHORTCUTS = {
  newNote: { keys: ["n"], shown: ["N"] },
  newFrame: { keys: ["f"], shown: ["F"] },
  search: { keys: ["/", "Shift+/"], shown: ["/"] },
  undo: { keys: ["$mod+z"], shown: ["Mod", "Z"] },
  redo: { keys: ["$mod+Shift+z", "$mod+y"], shown: ["Mod", "Shift", "Z"] },
  move: { keys: [...arrows(""), ...arrows("Shift+")], shown: ["←", "↑", "↓", "→"] },
  zoomIn: { keys: ["=", "+", "Shift++"], shown: ["+"] },
  zoomOut: { keys: ["-"], shown: ["−"] },
  actualSize: { keys: ["0", "Shift+0"], shown: ["0"] },
  fitAll: { keys: ["1", "Shift+1"], shown: ["1"] },
  list: { keys: ["l"], shown: ["L"] },
  select: { keys: ["s"], shown: ["S"] },
  selectAll: { keys: ["$mod+a"], shown: ["Mod", "A"] },
  resize: { keys: arrows("Alt+Shift+"), shown: ["Alt", "Shift", "→"] },
  duplicate: { keys: ["$mod+d"], shown: ["Mod", "D"] },
  pin: { keys: ["p"], shown: ["P"] },
  tidy: { keys: ["t"], shown: ["T"] },
  connect: { keys: ["c"], shown: ["C"] },
  delete: { keys: ["Delete", "Backspace"], shown: ["Delete"] },
  deselect: { keys: ["Escape"], shown: ["Esc"] },
  help: { keys: ["?", "Shift+?"], shown: ["?"] },
} as const;

export type Command = keyof typeof SHORTCUTS;
export type Commands = Record<Command, (press: { key: string; shiftKey: boolean }) => unknown>;

export const COMMANDS = Object.keys(SHORTCUTS) as Command[];

/** The commands that go on while their key is held. */
export const REPEATING: readonly Command[] = ["move", "resize", "zoomIn", "zoomOut", "undo", "redo"];

/** The commands that mean something in the list view. Other keys are left to scroll it. */
export const IN_LIST: readonly Command[] = ["newNote", "search", "undo", "redo", "list", "deselect", "help"];
