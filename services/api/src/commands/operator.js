import { formatPhone, readPhone } from '@ilson/domain';
import { openDatabase } from '../database/index.js';
import { createServices } from '../services/index.js';
import { SetupError } from '../settings.js';
import { checkStorage, requireDatabase } from './storage.js';

export async function setOperator(settings, typedPhone, isOperator) {
  const { value: phone } = readPhone(typedPhone);
  if (!phone) throw new SetupError('PHONE must be a Korean mobile number, such as 010-1234-5678.');
  // A demo folder that exists counts as seeded, and a revoke that finds nobody would mislead.
  if (!settings.databaseUrl && (settings.demo || !isOperator)) requireDatabase(settings.dataDir);
  await checkStorage(settings);
  const database = await openDatabase(settings);
  try {
    const { auth } = await createServices({ database });
    await auth.setOperator(phone, isOperator);
  } finally {
    await database.close();
  }
  const standing = isOperator ? 'is an operator' : 'is not an operator';
  const place = settings.databaseUrl ? 'the database at DATABASE_URL' : settings.dataDir;
  console.log(`${formatPhone(phone)} ${standing} in ${place}.`);
}
