import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import type { RiskDistrict } from '@/lib/domain/risk/districts';
import { getMapFocus } from '@/lib/domain/risk/mapViewport';
import type { RiskResult } from '@/lib/domain/risk/riskResult';
import { formatDistrictName } from '@/lib/i18n/formatRisk';

import { GermanyMap } from './GermanyMap';
import { MapLegend } from './MapLegend';

interface MapCardProps {
  result: RiskResult | null;
  onSelect: (district: RiskDistrict) => void;
}

export function MapCard({ result, onSelect }: MapCardProps): ReactElement {
  const { t } = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const hasFocus = result !== null && getMapFocus(result) !== null;
  const descriptionParts = [
    t('risk.map.description'),
    result?.district && t('risk.map.selection', { name: formatDistrictName(t, result.district) }),
    result?.locality && t('risk.map.marker', { name: result.locality.name }),
  ];
  return (
    <Card>
      <View>
        <View accessible role="img" aria-label={descriptionParts.filter(Boolean).join('. ')}>
          <GermanyMap result={result} isZoomed={isZoomed} onSelect={onSelect} />
        </View>
        {hasFocus && (
          <View style={styles.zoomButton}>
            <IconButton
              icon={isZoomed ? 'remove' : 'add'}
              label={t(isZoomed ? 'risk.map.zoomOut' : 'risk.map.zoomIn')}
              color="text"
              fill="background"
              onPress={() => setIsZoomed(!isZoomed)}
            />
          </View>
        )}
      </View>
      <MapLegend
        markerLabel={hasFocus && result.position ? t('risk.map.position') : result?.locality?.name}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  zoomButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
