import { fileFromUri } from "@/libs/files/phoneFile";

import { phoneFile } from "../fakes/packages/expo-file-system";
import { testApp } from "./app";
import { aBoard, aNote } from "./library";

/** A file on the phone, outside the app. The package fakes say what passes for a picture or a sound. */
export const aFile = (name, content, mime) => fileFromUri(phoneFile("file", content), { name, mime });

export const appWithNote = () => testApp({ records: { boards: [aBoard()], notes: [aNote({ id: "note", title: "Note" })] } });

export const attachmentsOf = async (app, noteId = "note") =>
  (await app.read((reader) => reader.bundles([noteId])))[0].attachments;

export const noticeOf = (app) => app.state().feedback.notice?.text;
