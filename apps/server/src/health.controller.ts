import { Database } from '@dpr/db';
import { Controller } from '@nestjs/common';
import { Endpoint, type Done } from './common/endpoint.js';

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Endpoint('GET', 'health', { for: 'anyone', summary: 'Answers once the database does' })
  async check(): Promise<Done> {
    await this.database.use((db) => db.$client.query('select'));
    return {};
  }
}
