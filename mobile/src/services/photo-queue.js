import { createStore } from "zustand";

export async function openPhotoQueue() {
  return { photos: createStore(() => []), sync() {}, close() {} };
}
