import { fileFromBlob } from "../files/blobFile";
import type { Incoming } from "./types";

interface Listeners {
  onHover(hovered: boolean): void;
  onReceive(incoming: Incoming): void;
}

const incomingOf = (data: DataTransfer): Incoming => ({
  text: data.getData("text/plain") || data.getData("URL"),
  html: data.getData("text/html"),
  files: Array.from(data.files, (file) => fileFromBlob(file, file.name)),
});

const isField = ({ target }: Event): boolean => target instanceof Element && target.closest("input, textarea") !== null;

/** Hears of what is dropped on a browser's page from outside it, and of what is pasted while the canvas is in view. */
export function listenForTransfers({ onHover, onReceive }: Listeners): () => void {
  const listening = new AbortController();
  const on = <Name extends keyof WindowEventMap>(name: Name, listener: (event: WindowEventMap[Name]) => void): void =>
    window.addEventListener(name, listener, { signal: listening.signal });
  let fromThisPage = false;
  let entered: EventTarget | null = null;

  const isOurs = (event: DragEvent): boolean =>
    !fromThisPage && (!isField(event) || event.dataTransfer?.types.includes("Files") === true);

  function take(event: Event, data: DataTransfer | null): void {
    if (!data || event.defaultPrevented) return;
    event.preventDefault();
    onReceive(incomingOf(data));
  }

  on("dragstart", (event) => (fromThisPage = !event.defaultPrevented));
  on("dragend", () => (fromThisPage = false));
  on("dragenter", (event) => {
    entered = event.target;
    onHover(isOurs(event));
  });
  on("dragleave", (event) => event.target === entered && onHover(false));
  on("dragover", (event) => isOurs(event) && event.preventDefault());
  on("drop", (event) => {
    onHover(false);
    if (isOurs(event)) take(event, event.dataTransfer);
  });
  on("paste", (event) => {
    const onCanvas = location.pathname === "/" && !document.querySelector("[aria-modal]");
    if (onCanvas && !isField(event)) take(event, event.clipboardData);
  });
  return () => listening.abort();
}
