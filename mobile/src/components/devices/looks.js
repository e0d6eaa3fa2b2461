export const DEVICE_LOOK = { kind: "devices", icon: "tv" };
export const RULE_LOOK = { kind: "rules", icon: "alarm" };

export const ACTION_LOOKS = {
  lock: { kind: "devices", icon: "lock-closed" },
  unlock: { kind: "devices", icon: "lock-open" },
  shutdown: { kind: "neutral", icon: "power" },
  message: { kind: "messages", icon: "megaphone" },
};
