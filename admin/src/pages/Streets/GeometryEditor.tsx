import { Button, Group, Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoArrowUndo, IoFlag, IoTrashOutline } from 'react-icons/io5';

import { DistrictMap } from '../../components/DistrictMap/DistrictMap';
import type { MapPin, Position } from '../../components/DistrictMap/mapPin';
import { Section } from '../../components/Section';
import { appendPosition, type Geometry, listPositions, removeLastPosition } from './geometryEdits';

type Props = { geometry: Geometry; onChange: (geometry: Geometry) => void };

export function GeometryEditor({ geometry, onChange }: Props): ReactElement {
  const { t } = useTranslation('streets');
  const [startsNewLine, setStartsNewLine] = useState(false);
  const positions = listPositions(geometry);
  const endPins = (['start', 'end'] as const).flatMap((id): MapPin[] => {
    const position = id === 'start' ? positions[0] : positions.slice(1).at(-1);
    if (!position) return [];
    return [{ id, lng: position[0], lat: position[1], label: t(`map.${id}`), icon: IoFlag }];
  });

  function addPosition({ lat, lng }: Position): void {
    onChange(appendPosition(geometry, [lng, lat], startsNewLine));
    setStartsNewLine(false);
  }

  return (
    <Section title={t('map.title')}>
      <Text size="sm" c="dimmed">
        {t('map.hint')}
      </Text>
      <DistrictMap
        label={t('map.title')}
        height={400}
        pins={endPins}
        highlightedGeometry={geometry}
        onPickPosition={addPosition}
      />
      <Group gap="xs">
        <Text role="status" size="sm" c="dimmed" flex={1}>
          {t('map.pointCount', { count: positions.length })}
        </Text>
        <Button
          variant={startsNewLine ? 'filled' : 'default'}
          aria-pressed={startsNewLine}
          leftSection={<IoAdd aria-hidden />}
          disabled={geometry?.type !== 'MultiLineString'}
          onClick={() => setStartsNewLine(!startsNewLine)}
        >
          {t('map.newLine')}
        </Button>
        <Button
          variant="default"
          leftSection={<IoArrowUndo aria-hidden />}
          disabled={!geometry}
          onClick={() => onChange(removeLastPosition(geometry))}
        >
          {t('map.removeLastPoint')}
        </Button>
        <Button
          variant="default"
          leftSection={<IoTrashOutline aria-hidden />}
          disabled={!geometry}
          onClick={() => onChange(null)}
        >
          {t('map.clear')}
        </Button>
      </Group>
    </Section>
  );
}
