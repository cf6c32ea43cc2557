/** What an image or a player loads a file from, until it is released. */
export interface FileAddress {
  uri: string;
  release(): void;
}

/** What Expo's pickers give. `file` is there in a browser. */
export interface PickedAsset {
  uri: string;
  name?: string | null;
  mimeType?: string;
  file?: Blob;
}
