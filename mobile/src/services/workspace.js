import { AppState } from "react-native";
import { openOutbox } from "./outbox.js";
import { openPhotoQueue } from "./photo-queue.js";
import { openQueryCache } from "./query-cache.js";
import { readKey } from "./reads.js";

/** All that belongs to one sign-in. The next account gets a new one, and so sees none of it. */
export async function openWorkspace({ phone, server, api, userId, reloadProfile }) {
  const { queryClient, close: closeCache } = await openQueryCache(phone.storage, userId);

  async function onSaved(path, record) {
    await queryClient.invalidateQueries();
    queryClient.setQueryData(readKey(`${path}/${record.id}`), record);
  }
  const outbox = await openOutbox({ storage: phone.storage, userId, api, onSaved });
  const photoQueue = await openPhotoQueue({ phone, api, userId, outbox });

  function catchUp() {
    reloadProfile();
    queryClient.invalidateQueries();
    outbox.sync();
    photoQueue.sync();
  }

  const stopWatchingServer = server.onReconnect(catchUp);
  const foreground = AppState.addEventListener(
    "change",
    (state) => state === "active" && catchUp(),
  );

  function close() {
    stopWatchingServer();
    foreground.remove();
    outbox.close();
    photoQueue.close();
    closeCache();
  }

  return { api, queryClient, outbox, photoQueue, catchUp, close };
}
