import { Injectable } from '@nestjs/common';
import { Database, sql } from '../database/database';

export interface FeedbackEntry {
  text: string;
  createdAt: string;
  displayName: string | null;
  email: string | null;
}

@Injectable()
export class FeedbackRepository {
  constructor(private readonly db: Database) {}

  add(userId: string, text: string) {
    return this.db.run(sql`INSERT INTO feedback (user_id, text) VALUES (${userId}, ${text})`);
  }

  newest(count: number) {
    return this.db.many<FeedbackEntry>(sql`
      SELECT text, feedback.created_at, display_name, email
      FROM feedback LEFT JOIN users ON users.id = user_id
      ORDER BY feedback.created_at DESC LIMIT ${count}`);
  }
}
