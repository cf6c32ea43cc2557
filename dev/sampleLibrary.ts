import { Faker, en } from "@faker-js/faker";

import { NOTE_COLOR_NAMES } from "@/constants/noteColors";
import { bodyFromText } from "@/domain/body/document";
import { newNote } from "@/domain/notes/newNote";
import type { Board, Note } from "@/domain/records";

const MADE_AT = Date.UTC(2027, 0, 1);
const CELL = 220;

/** A made-up library, the same for the same seed. Each board's cards lie in a loose square that starts at the origin. */
export function sampleLibrary({ notes = 100, boards = 1, seed = 1 } = {}): { boards: Board[]; notes: Note[] } {
  const faker = new Faker({ locale: en, seed });
  const columns = Math.ceil(Math.sqrt(notes / boards));
  const words = (min: number, max: number): string => faker.word.words({ count: { min, max } });

  return {
    boards: Array.from({ length: boards }, (_, order) => ({
      id: `board${order}`,
      name: `Board ${order + 1}`,
      order,
      createdAt: MADE_AT,
      updatedAt: MADE_AT,
      deletedAt: null,
    })),
    notes: Array.from({ length: notes }, (_, index) => {
      const place = Math.floor(index / boards);
      const fields = {
        id: `note${index}`,
        boardId: `board${index % boards}`,
        title: `Note ${index} ${words(1, 2)}`,
        body: JSON.stringify(bodyFromText(`${words(3, 20)}\n${words(3, 40)}`)),
        x: (place % columns) * CELL + faker.number.int(30),
        y: Math.floor(place / columns) * CELL + faker.number.int(30),
        z: index,
        height: 160,
        autoHeight: false,
        bgValue: faker.helpers.arrayElement(NOTE_COLOR_NAMES),
      };
      return newNote(fields, MADE_AT);
    }),
  };
}
