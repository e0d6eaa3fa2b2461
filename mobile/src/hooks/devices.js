import { readKey } from "../services/reads.js";
import { useNow } from "./clock.js";
import { useFeedback } from "./feedback.js";
import { useAskedRemoval } from "./removal.js";
import { useServerAnswers, useSignedIn } from "./runtime.js";
import { FLEETING, useList, usePagedList, useRead, useRemove, useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

const LIST_POLL_MS = 10_000;
const DEVICE_POLL_MS = 3000;
const CURRENT_FOR_MS = 30_000;

export const useDeviceList = () =>
  useList("/devices", undefined, { staleTime: 0, refetchInterval: LIST_POLL_MS });

/** Starts from the list's copy, with its age, so that a board opens at once and also offline. */
export function useDeviceRecord(id) {
  const list = useSignedIn().queryClient.getQueryState(readKey("/devices"));
  return useRead(`/devices/${id}`, undefined, {
    ...FLEETING,
    refetchInterval: DEVICE_POLL_MS,
    initialData: list?.data?.find((device) => device.id === id),
    initialDataUpdatedAt: list?.dataUpdatedAt,
  });
}

/** Whether a polled read tells how things stand now, and not how they stood when it was saved. */
export function useIsCurrent(read) {
  const now = useNow(5000);
  return useServerAnswers() && !read.isError && now - read.dataUpdatedAt < CURRENT_FOR_MS;
}

/** Most boards share a name, so it takes the room to tell them apart. */
export const boardLabel = ({ roomName, name }) => `${roomName} · ${name}`;

export const useIssueUnlockCode = () =>
  useWrite((api, deviceId) => api.post(`/devices/${deviceId}/unlock-codes`));

export const useIssuedCodes = (deviceId, options) =>
  usePagedList(`/devices/${deviceId}/unlock-codes`, undefined, options);

export const usePairAgain = () => useWrite((api, id) => api.post(`/devices/${id}/pairing`));

export function useRemoveDevice(device) {
  const { notify } = useFeedback();
  const { say } = useWording();
  const remove = useRemove("/devices");
  const name = boardLabel(device);
  const question = {
    title: say("devices.manage.removeTitle", { name }),
    message: say("devices.manage.removeMessage"),
    action: say("devices.manage.removeAction"),
  };

  return useAskedRemoval(question, async () => {
    await remove.mutateAsync(device.id);
    notify(say("devices.manage.removed", { name }));
  });
}
