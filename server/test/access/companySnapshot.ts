import { getTableName, isTable } from 'drizzle-orm';
import * as schema from '../../src/db/schema/index.ts';

const COMPANY_TABLES = Object.values(schema)
  .filter((table) => isTable(table) && (table === schema.companies || 'companyId' in table))
  .map((table) => ({
    name: getTableName(table),
    keyColumn: table === schema.companies ? 'id' : 'company_id',
  }));

function joinTableClauses(buildClause) {
  return COMPANY_TABLES.map(buildClause).join(', ');
}

const SELECT_ROWS = `select ${joinTableClauses(
  ({ name, keyColumn }) => `(select jsonb_agg(t)::text from ${name} t where ${keyColumn} = $1)`,
)}`;

// Foreign keys are checked at the end of a statement, so the order of the tables does not matter.
const DELETE_ROWS = `with ${joinTableClauses(
  ({ name, keyColumn }) => `deleted_${name} as (delete from ${name} where ${keyColumn} = $1)`,
)} select`;

const INSERT_ROWS = `with ${joinTableClauses(
  ({ name }, index) => `inserted_${name} as (
    insert into ${name} overriding system value
    select * from jsonb_populate_recordset(null::${name}, $${index + 1}))`,
)} select`;

/** Returns a function that resets every row of the company, its sessions included, to this state. */
export async function snapshotCompany({ db: { $client: pool } }, companyId) {
  const { rows } = await pool.query({ text: SELECT_ROWS, values: [companyId], rowMode: 'array' });
  return async function restoreRows() {
    await pool.query(DELETE_ROWS, [companyId]);
    await pool.query(INSERT_ROWS, rows[0]);
  };
}
