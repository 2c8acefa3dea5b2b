import { CloseButton, Group, Title } from '@mantine/core';
import { useEffect, useRef, type KeyboardEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFocusOrigin } from '../hooks/useFocusOrigin';
import classes from './Page.module.css';

type Props = {
  /** False where the page, not the user, selected the item. */
  autoFocus?: boolean;
  children: ReactNode;
};

/**
 * The selected item, for `Page`'s `panel`; use the item's ID as its `key`. It follows the whole
 * list in tab order, so it takes the focus when it opens, and Escape returns to the list.
 */
export function DetailPanel({ autoFocus = true, children }: Props): ReactElement {
  const { t } = useTranslation();
  const focusOrigin = useFocusOrigin();
  const panelRef = useRef<HTMLElement>(null);

  useEffect(() => {
    if (autoFocus) panelRef.current?.focus();
  }, [autoFocus]);

  function returnFocusOnEscape(event: KeyboardEvent): void {
    // React also bubbles the key events of a dialog that the panel has opened.
    const isInsidePanel = event.currentTarget.contains(event.target as Node);
    if (event.key === 'Escape' && isInsidePanel) focusOrigin?.focus();
  }

  return (
    <section
      ref={panelRef}
      tabIndex={-1}
      className={classes.panel}
      aria-label={t('details')}
      onKeyDown={returnFocusOnEscape}
    >
      {children}
    </section>
  );
}

type HeaderProps = { title: string; badge?: ReactNode; onClose?: () => void };

export function PanelHeader({ title, badge, onClose }: HeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Group gap="xs" wrap="nowrap" mih={36}>
      <Title order={2} fz="xl" flex={1} miw={0}>
        {title}
      </Title>
      {badge}
      {onClose && (
        <CloseButton size="lg" radius="xl" aria-label={t('actions.close')} onClick={onClose} />
      )}
    </Group>
  );
}
