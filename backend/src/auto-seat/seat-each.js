import autoSeat from "./auto-seat.js";

/** Auto-seats several plans, as one task for a worker thread. */
export default function seatEach(plans) {
  return plans.map(autoSeat);
}
