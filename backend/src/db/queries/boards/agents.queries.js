const BOARD_COLUMNS = `
  devices.id, devices.institution_id, devices.credential_hash,
  institutions.time_zone, institutions.licence_expires`;

const MARK_SEEN = `
  UPDATE devices SET last_seen = :now FROM institutions
  WHERE credential_hash = :credentialHash AND institutions.id = devices.institution_id
  RETURNING ${BOARD_COLUMNS}`;

const FIND_ORDERS = `
  SELECT ${BOARD_COLUMNS}, code_counts, language, institutions.name AS school, rooms.name AS room,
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
    (
      SELECT coalesce(json_agg(command ORDER BY position), '[]') FROM (
        SELECT id, position, type, payload, status, issued_at AS "issuedAt"
        FROM commands
        WHERE device_id = devices.id AND status IN ('pending', 'delivered')
          AND issued_at > :issuedAfter
      ) AS command
    ) AS commands
  FROM devices
  JOIN institutions ON institutions.id = devices.institution_id
  JOIN rooms ON (rooms.institution_id, rooms.id) = (devices.institution_id, devices.room_id)
  WHERE credential_hash = :credentialHash`;

/** What a board asks before its school is known. */
export function agentQueries(db) {
  // A named statement is planned once a connection. Planning these costs more than running them.
  async function findPrepared(name, text, bindings) {
    const [row] = await db.raw(text, bindings).options({ name });
    return row;
  }

  return {
    /** Gives the board that holds the credential, if one does. */
    markSeen: (credentialHash, now) =>
      findPrepared("board_seen", MARK_SEEN, { credentialHash, now }),

    /** The board with all that it should know: names, rules, exam sessions and open commands. */
    findOrders: (credentialHash, { now, issuedAfter }) =>
      findPrepared("board_orders", FIND_ORDERS, { credentialHash, now, issuedAfter }),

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

    wasIssued: async (hash) => Boolean(await db("issuedBoardCredentials").where({ hash }).first()),
  };
}
