import pg from 'pg';

const { builtins } = pg.types;
const DATE_ARRAY = 1182;
const TEXT_ARRAY = 1009;

/** Columns arrive as the API shows them: days as "2027-02-12", moments as ISO strings, counts as numbers. */
export const columnTypes = new pg.TypeOverrides();

const stockParser = (type: number) => columnTypes.getTypeParser(type) as unknown as (text: string) => unknown;
const parseMoment = stockParser(builtins.TIMESTAMPTZ);

columnTypes.setTypeParser(builtins.DATE, String);
columnTypes.setTypeParser(DATE_ARRAY, stockParser(TEXT_ARRAY));
columnTypes.setTypeParser(builtins.TIME, (text) => text.slice(0, 5));
columnTypes.setTypeParser(builtins.TIMESTAMPTZ, (text) => (parseMoment(text) as Date).toISOString());
columnTypes.setTypeParser(builtins.INT8, Number);
columnTypes.setTypeParser(builtins.NUMERIC, Number);
