import type { ReactElement } from "react";
import { CalendarDaysIcon, InboxArrowDownIcon } from "react-native-heroicons/outline";

import { useAction } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { chooseImport, exportAlarms } from "@/store/transfer/actions";

import { Row } from "../ui/Row";

export function ImportRow(): ReactElement {
  const act = useAction();
  return (
    <Row
      icon={InboxArrowDownIcon}
      label={t("transfer.import.title")}
      detail={t("transfer.import.detail")}
      onPress={() => act(chooseImport())}
    />
  );
}

export function ExportAlarmsRow(): ReactElement {
  const act = useAction();
  return (
    <Row
      icon={CalendarDaysIcon}
      label={t("transfer.export.alarms")}
      detail={t("transfer.export.alarmsDetail")}
      onPress={() => act(exportAlarms())}
    />
  );
}
