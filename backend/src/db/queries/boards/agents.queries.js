import { COMMANDS_PER_REPLY } from "@chalkbell/shared/boards/protocol.js";

const BOARD_COLUMNS = `
  devices.id, devices.institution_id, devices.credential_hash, devices.code_counts,
  institutions.time_zone, institutions.licence_expires`;

// Losing one of these in a crash costs nothing, so the commit does not wait for the disk.
const MARK_SEEN = `
  UPDATE devices SET last_seen = :now FROM institutions
  WHERE credential_hash = :credentialHash AND institutions.id = devices.institution_id
    AND set_config('synchronous_commit', 'off', true) = 'off'
  RETURNING ${BOARD_COLUMNS}`;

const HAND_OVER_ORDERS = `
  WITH delivered AS (
    UPDATE commands SET status = 'delivered', delivered_at = coalesce(delivered_at, :now)
    WHERE status IN ('pending', 'delivered') AND (institution_id, id) IN (
      SELECT institution_id, id FROM commands
      WHERE device_id = (SELECT id FROM devices WHERE credential_hash = :credentialHash)
        AND status IN ('pending', 'delivered') AND issued_at > :issuedAfter
      ORDER BY position LIMIT ${COMMANDS_PER_REPLY}
    )
    RETURNING id, position, type, payload, issued_at AS "issuedAt"
  )
  SELECT ${BOARD_COLUMNS}, language, institutions.name AS school, rooms.name AS room,
    (
      SELECT coalesce(json_agg(rule ORDER BY id), '[]') FROM (
        SELECT id, version, action, payload, days, time
        FROM rule_devices AS link
        JOIN rules ON (rules.institution_id, rules.id) = (link.institution_id, link.rule_id)
        WHERE link.device_id = devices.id AND enabled
      ) AS rule
    ) AS rules,
    (
      SELECT coalesce(json_agg(sitting ORDER BY start), '[]') FROM (
        SELECT sessions.id, title, start, duration_min AS "durationMin"
        FROM sessions
        JOIN session_rooms AS link
          ON (link.institution_id, link.session_id) = (sessions.institution_id, sessions.id)
        JOIN exams ON (exams.institution_id, exams.id) = (sessions.institution_id, exam_id)
        WHERE sessions.institution_id = devices.institution_id AND link.room_id = devices.room_id
          AND exam_mode AND NOT cancelled AND ends_at > :now
      ) AS sitting
    ) AS sessions,
    (SELECT coalesce(json_agg(delivered ORDER BY position), '[]') FROM delivered) AS commands
  FROM devices
  JOIN institutions ON institutions.id = devices.institution_id
  JOIN rooms ON (rooms.institution_id, rooms.id) = (devices.institution_id, devices.room_id)
  WHERE credential_hash = :credentialHash`;

const SAVE_REPORT = `
  WITH device AS (
    UPDATE devices SET last_report = :status WHERE credential_hash = :credentialHash
    RETURNING institution_id, id
  )
  UPDATE commands SET status = answer.status, failure = answer.failure, ended_at = :now
  FROM device, json_to_recordset(:answers) AS answer (id uuid, status text, failure jsonb)
  WHERE (commands.institution_id, commands.id) = (device.institution_id, answer.id)
    AND commands.device_id = device.id AND commands.status = 'delivered'`;

/** What a board asks before its school is known. */
export function agentQueries(db) {
  // A named statement is planned once a connection. Planning these costs more than running them.
  async function runPrepared(name, text, bindings) {
    const [row] = await db.raw(text, bindings).options({ name });
    return row;
  }

  return {
    /** Gives the board that holds the credential, if one does. */
    markSeen: (credentialHash, now) =>
      runPrepared("board_seen", MARK_SEEN, { credentialHash, now }),

    /** The board with its names, rules, exam sessions and open commands, which become delivered. */
    handOverOrders: (credentialHash, { now, issuedAfter }) =>
      runPrepared("board_orders", HAND_OVER_ORDERS, { credentialHash, now, issuedAfter }),

    /** Saves the two together, so that whoever sees a lock as done also sees the board as locked. */
    saveReport: (credentialHash, { status, answers, now }) =>
      runPrepared("board_report", SAVE_REPORT, {
        credentialHash,
        status,
        now,
        answers: JSON.stringify(answers),
      }),

    async findByPairingCode(codeHash, now) {
      const [board] = await db.raw(
        `SELECT ${BOARD_COLUMNS} FROM devices JOIN institutions ON institutions.id = institution_id
         WHERE pairing_code_hash = :codeHash AND pairing_expires_at > :now`,
        { codeHash, now },
      );
      return board;
    },

    /** Gives false if another board has just used the code. */
    async exchangePairingCode(codeHash, credentialHash) {
      const issued = await db.raw(
        `WITH paired AS (
           UPDATE devices
           SET credential_hash = :credentialHash, pairing_code_hash = NULL, pairing_expires_at = NULL
           WHERE pairing_code_hash = :codeHash RETURNING credential_hash
         )
         INSERT INTO issued_board_credentials SELECT credential_hash FROM paired RETURNING hash`,
        { codeHash, credentialHash },
      );
      return issued.length > 0;
    },

    async clearExpiredCodes(now) {
      await db("devices")
        .whereNotNull("pairingCodeHash")
        .where("pairingExpiresAt", "<=", now)
        .update({ pairingCodeHash: null });
    },

    wasIssued: async (hash) => Boolean(await db("issuedBoardCredentials").where({ hash }).first()),
  };
}
