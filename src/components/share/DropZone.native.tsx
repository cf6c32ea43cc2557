/** On a phone things come in through the system's share sheet, and by Paste in the canvas's menu. */
export const DropZone = (): null => null;
