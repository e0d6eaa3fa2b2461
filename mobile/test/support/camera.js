/**
 * Stands in for the camera, the photo library and the folder of kept photos. A shot is a file's
 * bytes. A test lines them up in `inView` (one for each opening of the camera), `library` or
 * `orphaned` (taken while the app was killed), and sets `isDenied`.
 */
export function standInCamera() {
  const camera = {
    isDenied: false,
    inView: [],
    library: [],
    orphaned: [],
    kept: new Map(),

    take: async () => (camera.isDenied ? null : camera.inView.splice(0, 1)),
    pick: async () => camera.library.splice(0),
    recover: async () => camera.orphaned.splice(0),
    reset: async () => {},
    keep: async (shot, id) => void camera.kept.set(id, shot),
    uriOf: (id) => `file:///sheet-photos/${id}.jpg`,
    formPart: async (id) => new Blob([camera.kept.get(id)], { type: "image/jpeg" }),
    forget: (id) => void camera.kept.delete(id),
    openSettings() {},
  };
  return camera;
}
