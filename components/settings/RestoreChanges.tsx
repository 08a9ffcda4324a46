import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { StatTiles } from '@/components/ui/StatTiles';
import type { IconName } from '@/constants/icons';
import {
  CHANGE_TYPES,
  RECORD_TYPES,
  sumChanges,
  type ChangeType,
  type RecordType,
} from '@/lib/backup/countChanges';
import type { MergeSummary } from '@/lib/backup/summarizeMerge';

import { RecordLabelList } from './RecordLabelList';

const ICONS: Record<ChangeType | RecordType, IconName> = {
  added: 'add',
  updated: 'retry',
  unchanged: 'checkCircle',
  persons: 'people',
  bites: 'journal',
  checkIns: 'list',
  doctorVisits: 'doctor',
  photos: 'photos',
  analyses: 'scan',
};

const NOTICES = [
  { name: 'lostImages', tone: 'yellow', icon: 'warningFilled' },
  { name: 'earlierTimeBites', tone: 'neutral', icon: 'clock' },
] as const;

interface RestoreChangesProps {
  summary: MergeSummary;
  /** Shown between the totals and their details. */
  children?: ReactNode;
}

/** What a restore adds, updates and leaves out. The preview and the result both show it. */
export function RestoreChanges({ summary, children }: RestoreChangesProps): ReactElement {
  const { t } = useTranslation();
  const { counts } = summary;
  const rows = RECORD_TYPES.map((recordType) => ({
    recordType,
    description: CHANGE_TYPES.filter((changeType) => counts[recordType][changeType] > 0)
      .map((changeType) =>
        t(`backup.changes.counts.${changeType}`, { count: counts[recordType][changeType] }),
      )
      .join(', '),
  })).filter(({ description }) => description !== '');

  return (
    <>
      {NOTICES.filter(({ name }) => summary[name].length > 0).map(({ name, tone, icon }) => (
        <Notice
          key={name}
          tone={tone}
          icon={icon}
          title={t(`backup.changes.${name}.title`, { count: summary[name].length })}
          message={t(`backup.changes.${name}.message`, { count: summary[name].length })}
        >
          <RecordLabelList labels={summary[name]} />
        </Notice>
      ))}
      <StatTiles
        tiles={CHANGE_TYPES.map((changeType) => ({
          icon: ICONS[changeType],
          value: String(sumChanges(counts, changeType)),
          label: t(`backup.changes.types.${changeType}`),
        }))}
      />
      {children}
      <Card>
        {rows.map(({ recordType, description }) => (
          <ListRow
            key={recordType}
            icon={ICONS[recordType]}
            title={t(`backup.changes.records.${recordType}`)}
            subtitle={description}
          />
        ))}
      </Card>
    </>
  );
}
