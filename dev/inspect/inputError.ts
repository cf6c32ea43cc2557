/** Invalid input in a format that only this tool reads. Its message is printed untranslated. */
export class InputError extends Error {}
