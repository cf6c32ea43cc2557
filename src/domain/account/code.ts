export const CODE_DIGITS = 6;

/** The sign-in code in what was typed or pasted, which may be spaced out or be the whole message. */
export const codeIn = (typed: string): string => typed.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_DIGITS);
