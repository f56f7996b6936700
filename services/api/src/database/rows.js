// Turns the arrays that the drivers return into rows that are the same on both databases.

const BOOLEAN_COLUMNS = new Set([
  'customerSuspended',
  'hidden',
  'isAdmin',
  'isPro',
  'noteHidden',
  'numberUsedByOthers',
  'read',
  'reviewed',
]);

const JSON_COLUMNS = new Set([
  'alerts',
  'conditions',
  'hiddenSeqs',
  'includes',
  'params',
  'photoKeys',
  'regionCodes',
  'subcategoryIds',
]);

const toCamelCase = (name) => name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

function decoderOf(key) {
  if (BOOLEAN_COLUMNS.has(key)) return Boolean;
  return JSON_COLUMNS.has(key) ? JSON.parse : null;
}

function objectReader(fields) {
  // Copying a blank gives every row one shape; adding keys one by one makes slow objects.
  const blank = Object.fromEntries(fields.map(({ key }) => [key, null]));
  return (values) => {
    const row = { ...blank };
    for (const { key, at, decode, readNested } of fields) {
      const value = values[at];
      if (value === null) continue;
      if (readNested) row[key] = readNested(values);
      else row[key] = decode ? decode(value) : value;
    }
    return row;
  };
}

/** @returns a function from one result's values to its row. `a:b` names key `b` of `row.a`. */
export function rowReader(columnNames) {
  const groups = { '': [] };
  columnNames.forEach((name, at) => {
    const [key, group = ''] = toCamelCase(name).split(':').reverse();
    (groups[group] ??= []).push({ key, at, decode: decoderOf(key), readNested: null });
  });
  const { '': ownFields, ...nestedGroups } = groups;
  const nestedFields = Object.entries(nestedGroups).map(([key, fields]) => ({
    key,
    at: fields[0].at,
    decode: null,
    readNested: objectReader(fields),
  }));
  return objectReader([...ownFields, ...nestedFields]);
}
