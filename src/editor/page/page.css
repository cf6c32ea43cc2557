html {
  color: var(--ink);
  font-family: Inter, "Inter Extended", system-ui, sans-serif;
  line-height: 1.45;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  /* Markers and indents stop growing with the zoom, so that the text keeps the width of the note. */
  --marker: min(1rem, 30px);
  --indent: calc(var(--marker) * 1.6);
}

body,
p {
  margin: 0;
}

.tiptap {
  padding: 2px 16px;
  outline: none;
  overflow-wrap: anywhere;
}

.tiptap:has(> p:only-child > br:only-child)::before {
  content: attr(aria-placeholder);
  position: absolute;
  padding-top: 2px;
  color: var(--muted);
  font-size: min(1rem, 34px);
  line-height: 1.45rem;
  pointer-events: none;
}

::selection {
  background: rgb(11 20 55 / 22%);
}

p {
  padding: 2px 0;
  /* Each paragraph runs in the direction of its own script. */
  unicode-bidi: plaintext;
}

a {
  color: var(--link);
  text-underline-offset: 0.15em;
}

ul,
ol {
  margin: 0;
  padding: 0 0 0 var(--indent);
}

ol:has(> :nth-child(10)),
ol[start] {
  padding-left: calc(var(--marker) * 2.2);
}

:is(ul, ol) :is(ul, ol) :is(ul, ol) {
  padding-left: min(var(--indent), 12%);
}

.tiptap > p + :is(ul, ol),
.tiptap > :is(ul, ol) + * {
  margin-top: 6px;
}

li::marker {
  font-size: var(--marker);
}

li[data-checked] {
  position: relative;
  list-style: none;
}

li[data-checked] > label {
  position: absolute;
  right: 100%;
  box-sizing: border-box;
  width: max(44px, var(--indent));
  height: calc(1.45rem + 4px);
  padding-right: calc(var(--marker) * 0.55);
  display: flex;
  align-items: center;
  justify-content: flex-end;
  cursor: pointer;
  user-select: none;
}

/* The box has a name of its own. */
li[data-checked] > label > span {
  display: none;
}

li[data-checked] input {
  appearance: none;
  flex: none;
  display: grid;
  place-content: center;
  width: 1.05em;
  height: 1.05em;
  margin: 0;
  border: max(1.5px, 0.09em) solid var(--ink);
  border-radius: 0.3em;
  font-size: var(--marker);
  cursor: inherit;
}

li[data-checked] input:checked {
  background: var(--ink);
}

li[data-checked] input:checked::after {
  content: "";
  width: 0.22em;
  height: 0.46em;
  border: solid var(--paper);
  border-width: 0 0.12em 0.12em 0;
  transform: translateY(-0.05em) rotate(45deg);
}

li[data-checked="true"] > div > p {
  color: var(--muted);
  text-decoration: line-through;
}
