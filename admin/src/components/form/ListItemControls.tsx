import { ActionIcon, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoArrowDown, IoArrowUp, IoTrashOutline } from 'react-icons/io5';

type Props = {
  /** Names the item for screen readers. */
  name: string;
  index: number;
  itemCount: number;
  onMove: (move: { from: number; to: number }) => void;
  onRemove: () => void;
};

/** Reorders or removes one item of a list field. */
export function ListItemControls({
  name,
  index,
  itemCount,
  onMove,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation('fields');
  const buttonProps = { variant: 'subtle', color: 'gray', size: 36 };

  return (
    <Group gap={2} wrap="nowrap" mt={10}>
      <ActionIcon
        {...buttonProps}
        aria-label={t('moveUp', { name })}
        disabled={index === 0}
        bg="none"
        onClick={() => onMove({ from: index, to: index - 1 })}
      >
        <IoArrowUp size={18} aria-hidden />
      </ActionIcon>
      <ActionIcon
        {...buttonProps}
        aria-label={t('moveDown', { name })}
        disabled={index === itemCount - 1}
        bg="none"
        onClick={() => onMove({ from: index, to: index + 1 })}
      >
        <IoArrowDown size={18} aria-hidden />
      </ActionIcon>
      <ActionIcon
        {...buttonProps}
        color="red"
        aria-label={t('remove', { name })}
        onClick={onRemove}
      >
        <IoTrashOutline size={18} aria-hidden />
      </ActionIcon>
    </Group>
  );
}
