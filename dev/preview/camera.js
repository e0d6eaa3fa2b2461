const folder = caches.open("sheet-photos");
const pathOf = (id) => `/sheet-photos/${id}`;

const chooseFiles = () =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept: "image/*", multiple: true });
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve([...input.files]);
    input.click();
  });

/** A real camera sees what is on the desk. This one learns the exam from the address bar. */
async function photographDemoSheet(serverUrl) {
  const { user, institution } = JSON.parse(localStorage.getItem("profile"));
  const query = new URLSearchParams(location.search);
  query.set("examId", location.pathname.split("/")[2]);
  query.set("code", institution.code);
  query.set("userId", user.id);

  const reply = await fetch(`${serverUrl}/dev/camera/photo?${query}`, { cache: "no-store" });
  if (!reply.ok) throw new Error(await reply.text());
  return reply.blob();
}

/** Photographs marked demo sheets, picks real files, and keeps both in the browser's cache storage. */
export function standInCamera(serverUrl) {
  const addresses = new Map();
  const blobOf = async (id) => (await (await folder).match(pathOf(id))).blob();

  async function findKept() {
    for (const { url } of await (await folder).keys()) {
      const id = url.split("/").at(-1);
      addresses.set(id, URL.createObjectURL(await blobOf(id)));
    }
  }
  findKept();

  return {
    take: async () => [await photographDemoSheet(serverUrl)],
    pick: chooseFiles,
    recover: async () => [],
    reset: async () => {},
    async keep(shot, id) {
      await (await folder).put(pathOf(id), new Response(shot));
      addresses.set(id, URL.createObjectURL(shot));
    },
    uriOf: (id) => addresses.get(id),
    formPart: blobOf,
    forget: async (id) => (await folder).delete(pathOf(id)),
    openSettings() {},
  };
}
