import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { Touchable } from '@/components/ui/Touchable';
import type { BiteSummary } from '@/lib/domain/entities';
import { groupBitesByPerson } from '@/lib/domain/personGroups';

interface PersonPickerProps {
  bites: BiteSummary[];
  /** Null selects the bites without a name. */
  selectedName: string | null;
  onSelect: (personName: string | null) => void;
}

export function PersonPicker({ bites, selectedName, onSelect }: PersonPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('report.export.scopes.person')}>
      <Card>
        {groupBitesByPerson(bites).map((group) => {
          const title = group.personName ?? t('report.unnamedPerson');
          const subtitle = t('report.biteCount', { count: group.bites.length });
          const isSelected = group.personName === selectedName;
          return (
            <Touchable
              key={group.personName ?? ''}
              role="radio"
              aria-label={`${title}, ${subtitle}`}
              aria-checked={isSelected}
              onPress={() => onSelect(group.personName)}
            >
              <ListRow
                icon="person"
                title={title}
                subtitle={subtitle}
                accessory={<RadioIndicator isSelected={isSelected} />}
              />
            </Touchable>
          );
        })}
      </Card>
    </View>
  );
}
