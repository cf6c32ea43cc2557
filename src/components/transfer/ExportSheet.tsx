import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useSubmit } from "@/hooks/useSubmit";
import type { Report } from "@/libs/async/progress";
import { t } from "@/libs/i18n";
import type { BoardFormat, NoteFormat } from "@/store/transfer/exporting";

import { ErrorText } from "../ui/ErrorText";
import type { Glyph } from "../ui/icons";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";
import { useProgress } from "../feedback/useProgress";

interface Props<Format extends string> {
  name: string;
  formats: Record<Format, Glyph>;
  /** Says whether a file was handed over. */
  onExport: (format: Format, report: Report) => Promise<boolean>;
  onClose: () => void;
  children?: ReactNode;
}

export function ExportSheet<Format extends BoardFormat | NoteFormat>({
  name,
  formats,
  onExport,
  onClose,
  children,
}: Props<Format>): ReactElement {
  const { run, dialog } = useProgress(t("transfer.export.working"));
  const { submit, error } = useSubmit(async (format: Format) => {
    if (await run((report) => onExport(format, report))) onClose();
  });

  return (
    <>
      <Sheet title={t("transfer.export.title", { name })} onClose={onClose}>
        {children}
        <View>
          {(Object.keys(formats) as Format[]).map((format) => (
            <FormatRow key={format} format={format} icon={formats[format]} onPress={() => submit(format)} />
          ))}
        </View>
        <ErrorText message={error} />
      </Sheet>
      {dialog}
    </>
  );
}

function FormatRow({
  format,
  ...props
}: {
  format: BoardFormat | NoteFormat;
  icon: Glyph;
  onPress: () => unknown;
}): ReactElement {
  return <Row {...props} label={t(`transfer.export.${format}`)} detail={t(`transfer.export.${format}Detail`)} />;
}
