import { DAY_MS } from '../constants/time';
import type { Coordinates } from '../domain/geo';
import type { Database } from './database';
import { JSON_VALUES } from './sql';

const COOLDOWN_MS = DAY_MS;

// ?4 ends a cooldown that was recorded while the clock was set far ahead.
const CLAIM_COOLDOWN = `
  INSERT INTO reminder_log (placeId, lastFiredAt) VALUES (?1, ?2)
  ON CONFLICT (placeId) DO UPDATE SET lastFiredAt = ?2
  WHERE isInside = 0 AND (lastFiredAt IS NULL OR lastFiredAt <= ?3 OR lastFiredAt >= ?4)`;

const SELECT_ENTERED_PLACES = `
  SELECT id, lat, lng, remindRadiusM FROM places
  WHERE id IN (SELECT placeId FROM reminder_log WHERE isInside = 1) AND remind = 1`;

interface EnteredPlace extends Coordinates {
  id: string;
  remindRadiusM: number;
}

/** For each place: when it last notified, and whether the user is inside its radius. */
export interface ReminderLog {
  /** Returns true if this entry starts a cooldown, in which case the caller must notify. */
  recordEntry(placeId: string, now: Date): Promise<boolean>;
  recordExits(placeIds: string[]): Promise<void>;
  /** Returns the places with an entry and no later exit. */
  getEnteredPlaces(): Promise<EnteredPlace[]>;
  /** Returns the timestamp of the last notification, by place id. */
  getLastFiredTimes(): Promise<Map<string, string>>;
  deleteRows(placeIds: string[]): Promise<void>;
}

export function createReminderLog(database: Database): ReminderLog {
  async function writeRows(statement: string, placeIds: string[]): Promise<void> {
    if (placeIds.length === 0) return;
    const sql = `${statement} WHERE placeId IN ${JSON_VALUES}`;
    await database.write((connection) => connection.runAsync(sql, [JSON.stringify(placeIds)]));
  }

  return {
    recordExits: (placeIds) => writeRows('UPDATE reminder_log SET isInside = 0', placeIds),
    deleteRows: (placeIds) => writeRows('DELETE FROM reminder_log', placeIds),

    recordEntry: (placeId, now) =>
      database.write(async (connection) => {
        const { changes } = await connection.runAsync(CLAIM_COOLDOWN, [
          placeId,
          now.toISOString(),
          new Date(now.getTime() - COOLDOWN_MS).toISOString(),
          new Date(now.getTime() + COOLDOWN_MS).toISOString(),
        ]);
        await connection.runAsync('UPDATE reminder_log SET isInside = 1 WHERE placeId = ?', [
          placeId,
        ]);
        return changes === 1;
      }),

    getEnteredPlaces: () =>
      database.read((connection) =>
        connection.getAllAsync<EnteredPlace>(SELECT_ENTERED_PLACES, []),
      ),

    async getLastFiredTimes() {
      const rows = await database.read((connection) =>
        connection.getAllAsync<{ placeId: string; lastFiredAt: string }>(
          'SELECT placeId, lastFiredAt FROM reminder_log WHERE lastFiredAt IS NOT NULL',
          [],
        ),
      );
      return new Map(rows.map((row) => [row.placeId, row.lastFiredAt]));
    },
  };
}
