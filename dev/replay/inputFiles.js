import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const TRACE_COLUMNS = ['t', 'lat', 'lon', 'accuracyM', 'speedMps'];
const OPTIONAL_COLUMNS = ['accuracyM', 'speedMps'];
const NUMBER_PATTERN = /^[+-]?((\d+\.?\d*|\.\d+)(e[+-]?\d+)?|Infinity)$|^NaN$/i;

const PLAIN_ACTION_TYPES = [
  'start',
  'pause',
  'resume',
  'reset',
  'undo',
  'stop',
  'addUncountedDistance',
  'dismissUncountedDistance',
  'restart',
];

const actionSchema = z.discriminatedUnion('type', [
  z.object({ t: z.number(), type: z.enum(PLAIN_ACTION_TYPES) }),
  z
    .object({
      t: z.number(),
      type: z.literal('correct'),
      target: z.enum(['total', 'interval']),
      deltaM: z.number().optional(),
      valueM: z.number().nonnegative().optional(),
    })
    .refine(({ deltaM, valueM }) => (deltaM === undefined) !== (valueM === undefined), {
      error: 'exactly one of deltaM and valueM is required',
    }),
]);

function mapHeader(header) {
  const columns = header.map((name) =>
    TRACE_COLUMNS.find((column) => column.toLowerCase() === name.toLowerCase()),
  );
  if (!TRACE_COLUMNS.every((column) => columns.includes(column))) {
    throw new Error(`row 1: expected header "${TRACE_COLUMNS}", received "${header}"`);
  }
  return columns;
}

function parseRow(record, { lines }) {
  const entries = TRACE_COLUMNS.map((column) => {
    const text = record[column];
    if (text === '' && OPTIONAL_COLUMNS.includes(column)) return [column, null];
    const isValid = NUMBER_PATTERN.test(text) && (column !== 't' || Number.isFinite(Number(text)));
    if (!isValid) throw new Error(`row ${lines}: ${column} must be a number, received "${text}"`);
    return [column, Number(text)];
  });
  return Object.fromEntries(entries);
}

/** Parses a trace in CSV. An error names the row, with the header as row 1. */
export function parseTrace(text) {
  if (text.trim() === '') throw new Error(`row 1: expected header "${TRACE_COLUMNS}"`);
  try {
    return parse(text, {
      delimiter: [',', ';', '\t'],
      trim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      columns: mapHeader,
      on_record: parseRow,
    });
  } catch (error) {
    throw error.lines ? new Error(`row ${error.lines}: ${error.message}`) : error;
  }
}

/** Parses a JSON array of actions. An error names the action's row, counted from 1. */
export function parseActions(text) {
  const rows = JSON.parse(text);
  if (!Array.isArray(rows)) throw new Error('expected an array of actions');
  return rows.map((row, index) => {
    const { data: action, error } = actionSchema.safeParse(row);
    if (error) {
      const [{ path, message }] = error.issues;
      throw new Error(`row ${index + 1}: ${[...path, message].join(': ')}`);
    }
    if (action.t < rows[index - 1]?.t) {
      throw new Error(`row ${index + 1}: t ${action.t} is earlier than the previous action`);
    }
    return action;
  });
}
