import { hash, randomUUID } from 'node:crypto';
import type { Role } from '@dpr/domain/wire/account';

export const VEHICLE = { unit_number: '42', make: 'Toyota', model: 'Corolla', plate: 'STX 1234' };

/** An account that is signed in once its one SQL statement has run. That skips bcrypt's cost. */
export function draftAccount(role: Role) {
  const [id, token] = [randomUUID(), randomUUID()];
  const { unit_number, make, model, plate } = VEHICLE;
  const name = role === 'driver' ? 'Test Driver' : 'Test Passenger';
  const statement = `with profile as (
      insert into profiles (id, role, email, password_hash, name, phone)
      values ('${id}', '${role}', '${id}@example.com', '$2b$none', '${name}', '+59899123456')
    ), vehicle as (
      insert into vehicles (driver_id, unit_number, make, model, plate)
      select '${id}', '${unit_number}', '${make}', '${model}', '${plate}' where ${role === 'driver'}
    )
    insert into sessions (token_hash, profile_id) values ('${hash('sha256', token)}', '${id}')`;
  return { id, token, statement };
}
