import type { TFunction } from 'i18next';

import type { Database } from '@/lib/db/database';
import type { Dependencies } from '@/lib/dependencies';
import type { Language } from '@/lib/i18n/language';

/**
 * The first parameter of every service. There is one synchronous connection, so each query on
 * `database` inside a `database.transaction` callback belongs to that transaction.
 */
export interface ServiceContext extends Dependencies {
  database: Database;
  language: Language;
  t: TFunction;
}
