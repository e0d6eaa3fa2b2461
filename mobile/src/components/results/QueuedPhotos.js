export const QueuedPhotos = () => null;
