import { Injectable } from '@nestjs/common';
import type { Guest, GuestFields } from '@roomtone/core';
import { Database, sql } from '../../database/database';

@Injectable()
export class GuestsRepository {
  constructor(private readonly db: Database) {}

  add(actId: string, { name, plusOnes }: GuestFields) {
    return this.db.one<Guest>(
      sql`INSERT INTO guests (act_id, name, plus_ones) VALUES (${actId}, ${name}, ${plusOnes}) RETURNING *`,
    );
  }

  update(actId: string, id: string, { name, plusOnes }: GuestFields) {
    return this.db.one<Guest>(sql`
      UPDATE guests SET name = ${name}, plus_ones = ${plusOnes} WHERE id = ${id} AND act_id = ${actId} RETURNING *`);
  }

  remove(actId: string, id: string) {
    return this.db.run(sql`DELETE FROM guests WHERE id = ${id} AND act_id = ${actId}`);
  }
}
