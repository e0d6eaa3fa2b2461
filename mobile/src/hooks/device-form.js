import { deviceSchema } from "@chalkbell/shared/schemas/boards.js";
import { useSchemaForm } from "./forms.js";
import { useList } from "./server-data.js";
import { useWording } from "./wording.js";

/** Boards are picked by room and name, so the form asks for a name that its room does not have. */
export function useDeviceForm(device) {
  const { say } = useWording();
  const others = useList("/devices").data?.filter(({ id }) => id !== device.id) ?? [];
  const isDistinct = ({ name, roomId }) =>
    !others.some((other) => other.roomId === roomId && other.name === name);

  return useSchemaForm(
    deviceSchema.refine(isDistinct, { path: ["name"], error: say("devices.nameTaken") }),
    device,
  );
}
