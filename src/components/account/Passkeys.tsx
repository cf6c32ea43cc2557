import { useState, type ReactElement } from "react";
import { ArrowPathIcon, FingerPrintIcon, KeyIcon, TrashIcon } from "react-native-heroicons/outline";

import type { PasskeySummary } from "@/domain/account/contract";
import { useAppDispatch } from "@/hooks/store";
import { useNow } from "@/hooks/useNow";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { formatDay } from "@/libs/locale";
import { supportsPasskeys } from "@/libs/passkeys";
import { addPasskey } from "@/store/account/passkeys";
import { callServer } from "@/store/account/server";

import { ConfirmDialog } from "../ui/ConfirmDialog";
import { ErrorText } from "../ui/ErrorText";
import { Group } from "../ui/Group";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { useLoaded } from "./useLoaded";
import { Spinner } from "../ui/Spinner";

const SPINNER = <Spinner aria-hidden />;

export function Passkeys(): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { value: passkeys, error, replace, retry } = useLoaded(callServer("listPasskeys", null));
  const [removing, setRemoving] = useState<PasskeySummary>();
  const adding = useSubmit(() => dispatch(addPasskey()).then((all) => all && replace(all)));

  return (
    <>
      <Group title={t("account.passkeys.title")}>
        {!passkeys && !error && <Row icon={KeyIcon} label={t("account.passkeys.loading")} trailing={SPINNER} />}
        {error !== undefined && <Row icon={ArrowPathIcon} label={t("common.tryAgain")} detail={error} onPress={retry} />}
        {passkeys?.map((passkey) => (
          <Row
            key={passkey.id}
            icon={KeyIcon}
            label={passkey.deviceName}
            detail={t("account.passkeys.added", { day: formatDay(passkey.createdAt, now) })}
            trailing={
              <IconButton
                icon={TrashIcon}
                label={t("account.passkeys.remove", { device: passkey.deviceName })}
                onPress={() => setRemoving(passkey)}
              />
            }
          />
        ))}
        {supportsPasskeys() ? (
          <Row
            icon={FingerPrintIcon}
            label={t("account.passkeys.add")}
            detail={t("account.passkeys.addHint")}
            trailing={adding.busy && SPINNER}
            chevron={!adding.busy}
            onPress={adding.submit}
          />
        ) : (
          <Row icon={FingerPrintIcon} label={t("account.passkeys.unsupported")} />
        )}
      </Group>
      <ErrorText message={adding.error} />
      {removing && (
        <ConfirmDialog
          title={t("account.passkeys.removeTitle")}
          message={t("account.passkeys.removeMessage", { device: removing.deviceName })}
          confirmLabel={t("common.remove")}
          onConfirm={() => dispatch(callServer("removePasskey", { id: removing.id })).then(replace)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
