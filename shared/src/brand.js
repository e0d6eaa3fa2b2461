/** The Chalkbell mark on a 100 by 100 canvas: a hand bell, with a stick of chalk for its clapper. */
export const BELL_PATHS = [
  "M50 17a5 5 0 0 1 5 5v2.6c9.3 2.3 15 10.4 15 20.4v9c0 3.5 1.8 6.2 5 8.8 2.6 2.1 1.3 6.2-2.2 6.2H27.2c-3.5 0-4.8-4.1-2.2-6.2 3.2-2.6 5-5.3 5-8.8v-9c0-10 5.7-18.1 15-20.4V22a5 5 0 0 1 5-5z",
  "M39.5 77.2l20-3.5a3.5 3.5 0 0 1 1.2 6.9l-20 3.5a3.5 3.5 0 0 1-1.2-6.9z",
];
