import { useRouter } from "expo-router";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { Vacancy } from "../Vacancy.js";
import { DEVICE_LOOK } from "./looks.js";

export function NoDevicesYet() {
  const { say } = useWording();
  const router = useRouter();
  const mayAdd = useMay("devices.write");
  const add = {
    icon: "add",
    label: say("devices.manage.add"),
    onPress: () => router.push("/manage/devices/new"),
  };
  return (
    <Vacancy
      {...DEVICE_LOOK}
      title={say("devices.none")}
      message={say(mayAdd ? "devices.noneHint" : "common.addedInAdmin")}
      action={mayAdd ? add : undefined}
    />
  );
}
